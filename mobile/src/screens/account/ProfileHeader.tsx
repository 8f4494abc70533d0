import type { Account } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/common/Avatar';
import { Text } from '../../components/common/Text';
import { createThemedStyles } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';

/** The header does not scroll, so its text is capped. Edit Profile shows it in full. */
const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function ProfileHeader({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, membership, organization } = account;
  return (
    <View style={styles.row}>
      <Avatar name={user.displayName} size={68} variant="onHeader" />
      <View style={styles.text}>
        <Text role="heading" variant="heading" color="onHeader" {...TEXT_LIMITS} numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="secondary" color="onHeaderSecondary" {...TEXT_LIMITS}>
          {user.email}
        </Text>
        <View style={styles.badge}>
          <Text variant="caption" weight="semibold" color="onHeader" {...TEXT_LIMITS}>
            {t('account.membership', {
              role: t(`common.role.${membership.role}`),
              organizationName: organization.name,
            })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.base,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.headerOverlay,
  },
}));
