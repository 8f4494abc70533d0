import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export function createLinking(
  apiUrl: string,
  isSignedIn: boolean,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['frostcall://', apiUrl],
    config: {
      // A linked screen opens above the first screen, so Back has somewhere to go.
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: {
        Tabs: {
          screens: {
            Alerts: 'alerts',
            Drafts: 'drafts',
            Map: 'map',
            Manage: 'manage',
            Account: 'account',
          },
        },
        SignIn: 'sign-in',
        AcceptInvite: 'invite/:token',
        ResetPassword: 'reset-password/:token',
        AlertDetail: 'alerts/:alertId',
        CheckInDashboard: 'alerts/:alertId/check-ins',
        DraftReview: 'drafts/:draftId',
      },
    },
  };
}
