import type { SentAlertDetail } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfficialTextSheet } from '../../../components/alerts/OfficialTextSheet';
import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { formatDayAndTime } from '../../../i18n/format-time';
import { createThemedStyles } from '../../../theme/theme-context';
import { radius, spacing } from '../../../theme/tokens';

interface AlertSourceProps {
  alert: SentAlertDetail;
  /** True while the official text may still arrive. */
  isLoading: boolean;
}

function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={useStyles().fact}>
      <Text variant="secondary" color="secondary">
        {label}
      </Text>
      <Text variant="secondary" weight="medium">
        {value}
      </Text>
    </View>
  );
}

/** The attribution, the way to the official text, and the source's name and times. */
export function AlertSource({ alert, isLoading }: AlertSourceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { sourceEvent, officialText, siteTimeZone } = alert;
  const formatSiteTime = (time: string): string => formatDayAndTime(time, new Date(), siteTimeZone);

  return (
    <>
      <View style={styles.attribution}>
        <Icon name={sourceEvent ? 'bank-outline' : 'shield-account-outline'} color="secondary" />
        <View style={styles.text}>
          <Text variant="caption" color="secondary">
            {alert.attribution}
          </Text>
          {officialText && (
            <Touchable onPress={() => setIsSheetVisible(true)} hitSlop={14}>
              <Text variant="secondary" weight="semibold" color="primary">
                {t('common.officialText.open')}
              </Text>
            </Touchable>
          )}
          {sourceEvent && !officialText && !isLoading && (
            <Text variant="caption" weight="medium" color="secondary">
              {t('alerts.detail.officialTextOffline')}
            </Text>
          )}
        </View>
      </View>
      {sourceEvent && (
        <ListGroup>
          <FactRow
            label={t('alerts.detail.source')}
            value={t(`common.source.${sourceEvent.source}`)}
          />
          <FactRow
            label={t('alerts.detail.effective')}
            value={formatSiteTime(officialText?.effective ?? sourceEvent.startsAt)}
          />
          <FactRow label={t('alerts.detail.expires')} value={formatSiteTime(sourceEvent.endsAt)} />
        </ListGroup>
      )}
      {sourceEvent && officialText && (
        <OfficialTextSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          officialText={officialText}
          source={sourceEvent.source}
          timeZone={siteTimeZone}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attribution: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  text: { flex: 1, gap: 2 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.md,
  },
}));
