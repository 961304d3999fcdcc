import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EventTemplateId } from '../domain/eventTemplates';
import type { PremiumFeature } from '../domain/limits';

export type TabParams = {
  Home: undefined;
  Widgets: undefined;
  Insights: undefined;
  Badges: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EventDetail: { eventId: string };
  EventEditor: { eventId?: string; templateId?: EventTemplateId } | undefined;
  ResetHistory: { eventId: string };
  Reminders: { eventId: string };
  Capsule: { eventId: string };
  EventInsights: { eventId: string };
  Conflict: { eventId: string };
  Share: { eventId: string };
  SharedLinks: undefined;
  SharedEvent: { slug: string };
  WidgetEditor: { configId?: string; eventId?: string } | undefined;
  WidgetHelp: { eventId?: string } | undefined;
  Settings: undefined;
  SignIn: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Legal: { document: 'privacyPolicy' | 'terms' };
  Licences: undefined;
  ReportIssue: undefined;
  Paywall: { feature?: PremiumFeature } | undefined;
  Themes: undefined;
  Suggestions: undefined;
  Sounds: undefined;
  Backup: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootParams {}
  }
}
