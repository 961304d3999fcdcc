import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { SwitchRow } from '../components/common/SwitchRow';
import { AppLockRow } from '../components/privacy/AppLockRow';
import { EraseDataRow } from '../components/privacy/EraseDataRow';
import { LegalRows } from '../components/privacy/LegalRows';
import { useLocale, useSettings } from '../hooks/useStores';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import type { ScreenProps } from '../navigation/routes';

const STORAGE_LOCATIONS = [
  { id: 'encrypted', icon: 'lock-closed-outline' },
  { id: 'plain', icon: 'phone-portrait-outline' },
  { id: 'account', icon: 'cloud-outline' },
  { id: 'sent', icon: 'paper-plane-outline' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useLocale();
  const settings = useSettings((state) => state);
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t('privacy.title')}>
      <Section>
        <AppLockRow />
        <SwitchRow
          icon="eye-off-outline"
          label={t('privacy.hideTitles')}
          description={t('privacy.hideTitlesDescription', { title: t('common.hiddenTitle') })}
          isOn={settings.hideTitlesOnLockScreen}
          onChange={(hideTitlesOnLockScreen) => updateSettings({ hideTitlesOnLockScreen })}
        />
      </Section>
      <Section>
        <SwitchRow
          icon="pulse-outline"
          label={t('privacy.analytics')}
          description={t('privacy.analyticsDescription')}
          isOn={!settings.analyticsOptOut}
          onChange={(isOn) => updateSettings({ analyticsOptOut: !isOn })}
        />
        <SwitchRow
          icon="megaphone-outline"
          label={t('privacy.ads')}
          description={t('privacy.adsDescription')}
          isOn={settings.adPersonalisation}
          onChange={(adPersonalisation) => updateSettings({ adPersonalisation })}
        />
      </Section>
      <Section title={t('privacy.storageTitle')}>
        {STORAGE_LOCATIONS.map(({ id, icon }) => (
          <Row
            key={id}
            icon={icon}
            label={t(`privacy.storage.${id}.title`)}
            description={t(`privacy.storage.${id}.body`)}
          />
        ))}
      </Section>
      <Section>
        <Row
          icon="link-outline"
          label={t('sharing.links.title')}
          onPress={() => navigation.navigate('SharedLinks')}
        />
        <LegalRows />
      </Section>
      <Section>
        <EraseDataRow />
      </Section>
    </Screen>
  );
}
