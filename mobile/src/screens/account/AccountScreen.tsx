import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { APP_VERSION } from '../../app-version';
import { HeroScreen } from '../../components/common/HeroScreen';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { NotificationSetting } from '../../components/notifications/NotificationSetting';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session-slice';
import { spacing } from '../../theme/tokens';
import { AppearanceSetting } from './AppearanceSetting';
import { BiometricSetting } from './BiometricSetting';
import { ProfileHeader } from './ProfileHeader';
import { SignOutSheet } from './SignOutSheet';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  if (!account) return null;

  return (
    <HeroScreen header={<ProfileHeader account={account} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <ListGroup title={t('account.settings')}>
          <ListRow
            icon="account-edit-outline"
            title={t('account.profile.title')}
            subtitle={account.user.phone ?? t('account.profile.addPhone')}
            onPress={() => navigation.navigate('ProfileEdit')}
          />
          <NotificationSetting />
          <BiometricSetting userId={account.user.id} />
          <AppearanceSetting />
        </ListGroup>
        <ListGroup title={t('account.support')}>
          <ListRow
            icon="message-alert-outline"
            title={t('account.reportProblem')}
            onPress={() => navigation.navigate('ReportIssue')}
          />
          <ListRow
            icon="information-outline"
            title={t('account.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="logout"
            title={t('account.signOut.action')}
            trailing={null}
            onPress={() => setIsSignOutVisible(true)}
          />
          <ListRow
            icon="trash-can-outline"
            title={t('account.delete.title')}
            isDestructive
            trailing={null}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <Text variant="caption" color="caption" isCentered>
          {t('account.version', { version: APP_VERSION })}
        </Text>
      </ScrollView>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.base, paddingTop: 20, gap: spacing.base },
});
