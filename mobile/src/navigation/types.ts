import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Alerts: undefined;
  Drafts: undefined;
  Map: undefined;
  Manage: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  AcceptInvite: { token: string };
  ResetPassword: { token: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AlertDetail: { alertId: string };
  ProfileEdit: undefined;
  About: undefined;
  DeleteAccount: undefined;
  ReportIssue: undefined;

  DraftReview: { draftId: string };
  NewMessage: { siteId: string; title: string; body: string } | undefined;
  CheckInDashboard: { alertId: string };
  AlertRecord: { alertId: string };
  Sites: undefined;
  SiteEdit: { siteId?: string } | undefined;
  RuleEdit: { siteId: string };
  People: undefined;
  PersonEdit: { personId: string };
  PersonInvite: undefined;
  PeopleImport: undefined;
  ChannelSites: undefined;
  Channels: { siteId: string };
  ChannelEdit: { siteId: string; channelId?: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
