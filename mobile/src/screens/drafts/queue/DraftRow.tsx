import type { Draft } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReleaseDraftMutation } from '../../../api/drafts';
import { SeverityBadge } from '../../../components/alerts/SeverityBadge';
import { IconTile } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { showToast } from '../../../components/common/Toast';
import { Touchable } from '../../../components/common/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n/error-message';
import { formatRelativeTime } from '../../../i18n/format-time';
import { spacing } from '../../../theme/tokens';
import { getDraftIcon } from './draft-icon';

const TILE_SIZE = 40;

const getDraftName = (draft: Draft): string => draft.sourceEvent?.event ?? draft.title;

function ReleaseButton({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [releaseDraft, { isLoading }] = useReleaseDraftMutation();

  async function handlePress(): Promise<void> {
    const { error } = await releaseDraft(draft.id);
    if (error) showToast('error', getErrorMessage(error));
    else showToast('success', t('drafts.released'));
  }

  return (
    <Button
      label={t('drafts.release')}
      aria-label={t('drafts.queue.releaseLabel', {
        name: getDraftName(draft),
        siteName: draft.siteName,
      })}
      icon="play"
      variant="tinted"
      isCompact
      isLoading={isLoading}
      disabled={!isOnline}
      onPress={() => void handlePress()}
      style={styles.release}
    />
  );
}

export function DraftRow({ draft, now }: { draft: Draft; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHeld = draft.status === 'held';
  const isAllClear = draft.kind === 'all_clear';

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('DraftReview', { draftId: draft.id })}
        style={styles.row}
      >
        <IconTile
          icon={getDraftIcon(draft)}
          tone={isAllClear ? 'success' : draft.severity}
          size={TILE_SIZE}
        />
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={2}>
            {getDraftName(draft)}
          </Text>
          <View style={styles.badges}>
            {isAllClear ? (
              <Badge label={t('drafts.badge.allClear')} tone="success" icon="check" />
            ) : (
              <SeverityBadge severity={draft.severity} />
            )}
            {draft.kind === 'update' && <Badge label={t('drafts.badge.update')} tone="primary" />}
            {draft.kind === 'manual' && <Badge label={t('drafts.badge.own')} />}
            {isHeld && <Badge label={t('drafts.badge.held')} icon="pause" />}
            {draft.isEdited && draft.sourceEvent && <Badge label={t('drafts.badge.edited')} />}
            {draft.unlistedAt ? <Badge label={t('drafts.badge.unlisted')} tone="warning" /> : null}
            <Text variant="caption" color="caption">
              {formatRelativeTime(draft.createdAt, now)}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      {isHeld && <ReleaseButton draft={draft} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.base,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  release: {
    alignSelf: 'flex-start',
    marginLeft: spacing.base + TILE_SIZE + spacing.md,
    marginBottom: spacing.md,
    paddingRight: spacing.base,
  },
});
