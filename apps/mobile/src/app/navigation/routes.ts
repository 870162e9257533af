import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AssistantParamList } from '../../features/assistant/routes';
import type { CallParamList } from '../../features/calls/routes';
import type { CircleParamList } from '../../features/circles/routes';
import type { ContactParamList } from '../../features/contacts/routes';
import type { ConversationParamList } from '../../features/conversations/routes';
import type { MessageParamList } from '../../features/messages/routes';
import type { SettingsParamList } from '../../features/settings/routes';
import type { SipParamList } from '../../features/sip-endpoints/routes';

export type TabParamList = {
  ConversationList: undefined;
  CallHistory: undefined;
  Nearby: undefined;
  CircleList: undefined;
  Settings: undefined;
};

type ShellParamList = {
  SignIn: undefined;
  CodeEntry: { serverUrl: string; email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profile: undefined;
};

export type RootStackParamList = ShellParamList &
  AssistantParamList &
  CallParamList &
  CircleParamList &
  ContactParamList &
  ConversationParamList &
  MessageParamList &
  SettingsParamList &
  SipParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
