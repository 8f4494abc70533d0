import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { createThemedStyles } from '../../../theme/theme-context';
import { radius, spacing } from '../../../theme/tokens';
import { ActionConfirmation, type ConfirmationState } from './ActionConfirmation';
import { formatChannels, formatMemberCount } from './recipient-text';
import type { RecipientSite } from './useRecipients';

/** Maps each combination of channels, as text, to the names of the sites that get it. */
function groupSitesByChannels(sites: RecipientSite[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const { siteName, channels } of sites) {
    const channelText = formatChannels(channels);
    groups.set(channelText, [...(groups.get(channelText) ?? []), siteName]);
  }
  return groups;
}

export function ApprovalSheet({
  siteName,
  children,
  ...state
}: PropsWithChildren<ConfirmationState & { siteName: string }>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { approval, confirmApproval } = state.actions;
  if (!approval) return null;
  const { sites } = approval;

  return (
    <ActionConfirmation
      {...state}
      actionName="approve"
      title={t('drafts.approval.title', { people: formatMemberCount(approval.memberCount) })}
      message={
        sites.length > 1
          ? t('drafts.approval.severalSites', { count: sites.length })
          : t('drafts.approval.oneSite', { siteName })
      }
      confirmLabel={t('drafts.approval.confirm')}
      onConfirm={() => confirmApproval(approval)}
    >
      {children}
      <View style={styles.preview}>
        <Text weight="semibold">{approval.title}</Text>
        <Text variant="secondary" color="secondary" numberOfLines={3}>
          {approval.body.replace(/\s+/g, ' ')}
        </Text>
      </View>
      {[...groupSitesByChannels(sites)].map(([channelText, siteNames]) => (
        <View key={channelText} style={styles.group}>
          <Icon name="send-outline" size={20} />
          <View style={styles.groupText}>
            <Text variant="secondary" weight="semibold">
              {channelText}
            </Text>
            {sites.length > 1 && (
              <Text variant="secondary" color="secondary">
                {siteNames.join(', ')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </ActionConfirmation>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  groupText: { flex: 1 },
}));
