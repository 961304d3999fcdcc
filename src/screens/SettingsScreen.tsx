import { AccountSection } from '../components/account/AccountSection';
import { AppText } from '../components/common/AppText';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { PremiumSection } from '../components/premium/PremiumSection';
import { LegalRows } from '../components/privacy/LegalRows';
import { ReminderSettingsSection } from '../components/reminders/ReminderSettingsSection';
import { GeneralSection } from '../components/settings/GeneralSection';
import { SyncSection } from '../components/sync/SyncSection';
import { useLocale, useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useLocale();
  const { version } = useStores().services.appInfo;

  return (
    <Screen title={t('home.settings')}>
      <PremiumSection />
      <AccountSection />
      <SyncSection />
      <GeneralSection />
      <ReminderSettingsSection />
      <Section title={t('settings.data')}>
        <Row
          icon="shield-checkmark-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="archive-outline"
          label={t('backup.title')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          icon="download-outline"
          label={t('home.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </Section>
      <Section title={t('settings.about')}>
        <Row
          icon="chatbubble-ellipses-outline"
          label={t('report.title')}
          onPress={() => navigation.navigate('ReportIssue')}
        />
        <LegalRows />
        <Row
          icon="code-slash-outline"
          label={t('settings.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>
      <AppText variant="caption" tone="textSecondary" isCentered selectable>
        {t('settings.version', { version })}
      </AppText>
    </Screen>
  );
}
