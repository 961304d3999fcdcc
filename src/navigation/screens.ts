import type { ComponentType } from 'react';

import type { RootParams } from './routes';

/** Each screen's module, with the libraries it imports, is evaluated when it is first opened. */
export const SCREEN_LOADERS: Record<Exclude<keyof RootParams, 'Tabs'>, () => ComponentType> = {
  EventDetail: () => require('../screens/EventDetailScreen').EventDetailScreen,
  EventEditor: () => require('../screens/EventEditorScreen').EventEditorScreen,
  ResetHistory: () => require('../screens/ResetHistoryScreen').ResetHistoryScreen,
  Reminders: () => require('../screens/RemindersScreen').RemindersScreen,
  Capsule: () => require('../screens/CapsuleScreen').CapsuleScreen,
  EventInsights: () => require('../screens/EventInsightsScreen').EventInsightsScreen,
  Conflict: () => require('../screens/ConflictScreen').ConflictScreen,
  Share: () => require('../screens/ShareScreen').ShareScreen,
  SharedLinks: () => require('../screens/SharedLinksScreen').SharedLinksScreen,
  SharedEvent: () => require('../screens/SharedEventScreen').SharedEventScreen,
  WidgetEditor: () => require('../screens/WidgetEditorScreen').WidgetEditorScreen,
  WidgetHelp: () => require('../screens/WidgetHelpScreen').WidgetHelpScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
  DeleteAccount: () => require('../screens/DeleteAccountScreen').DeleteAccountScreen,
  Privacy: () => require('../screens/PrivacyScreen').PrivacyScreen,
  Legal: () => require('../screens/LegalScreen').LegalScreen,
  Licences: () => require('../screens/LicencesScreen').LicencesScreen,
  ReportIssue: () => require('../screens/ReportIssueScreen').ReportIssueScreen,
  Paywall: () => require('../screens/PaywallScreen').PaywallScreen,
  Themes: () => require('../screens/ThemesScreen').ThemesScreen,
  Suggestions: () => require('../screens/SuggestionsScreen').SuggestionsScreen,
  Sounds: () => require('../screens/SoundsScreen').SoundsScreen,
  Backup: () => require('../screens/BackupScreen').BackupScreen,
  Import: () => require('../screens/ImportScreen').ImportScreen,
};

// These are cards, not native modals, which iOS would draw above the app lock and the toasts.
export const SLIDE_UP_SCREENS: (keyof RootParams)[] = [
  'EventEditor',
  'WidgetEditor',
  'Share',
  'SignIn',
  'Paywall',
];
