import type { DraftDetail } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { ListGroup, SectionTitle } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { formatDayAndTime } from '../../../i18n/format-time';
import { createThemedStyles } from '../../../theme/theme-context';
import { radius, spacing } from '../../../theme/tokens';
import { listSourceChanges, type SourceChange } from './source-changes';

function ChangeComparison({ change }: { change: SourceChange }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.comparison}>
      <SectionTitle>{change.label}</SectionTitle>
      {(['previous', 'current'] as const).map(side => (
        <View key={side} style={[styles.side, styles[side]]}>
          <Text
            variant="secondary"
            weight="semibold"
            tone={side === 'current' ? 'primary' : 'neutral'}
            style={styles.sideLabel}
          >
            {t(`drafts.sourceChange.${side}`)}
          </Text>
          <Text
            variant="secondary"
            color={side === 'current' ? 'text' : 'secondary'}
            style={styles.sideText}
          >
            {change[side] ?? t('drafts.sourceChange.absent')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Shows what the source changed since the edit that the draft still holds. */
export function SourceChangeNotice({ draft }: { draft: DraftDetail }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { editedSource, sourceEvent, officialText, siteTimeZone } = draft;
  if (!editedSource || !sourceEvent || !officialText) return null;
  const now = new Date();
  const changes = listSourceChanges(editedSource, { sourceEvent, officialText }, now, siteTimeZone);
  if (changes.length === 0) return null;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon="update"
        title={t('drafts.sourceChange.title')}
        message={t('drafts.sourceChange.message')}
      />
      <ListGroup>
        <ListRow
          icon="compare-horizontal"
          title={t('drafts.sourceChange.open')}
          subtitle={t('drafts.sourceChange.changeCount', { count: changes.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <BottomSheet
        isVisible={isSheetOpen}
        onClose={closeSheet}
        title={t('drafts.sourceChange.sheetTitle')}
        message={t('drafts.sourceChange.sheetMessage', {
          previousTime: formatDayAndTime(editedSource.officialText.issuedAt, now, siteTimeZone),
          currentTime: formatDayAndTime(officialText.issuedAt, now, siteTimeZone),
        })}
        footer={
          <Button
            label={t('common.close')}
            variant="outlined"
            tone="neutral"
            onPress={closeSheet}
          />
        }
      >
        {changes.map(change => (
          <ChangeComparison key={change.label} change={change} />
        ))}
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  notice: { gap: spacing.sm },
  comparison: { gap: spacing.xs },
  side: { flexDirection: 'row', gap: spacing.sm, padding: 10, borderRadius: radius.control },
  previous: { backgroundColor: tones.neutral.tint },
  current: { backgroundColor: tones.primary.tint },
  sideLabel: { minWidth: 34 },
  sideText: { flex: 1 },
}));
