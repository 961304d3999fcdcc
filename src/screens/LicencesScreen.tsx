import { useState } from 'react';

import licences from '../../assets/licences.json';
import { AppText } from '../components/common/AppText';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { Sheet } from '../components/common/Sheet';
import { useLocale } from '../hooks/useStores';

type LicensedPackage = (typeof licences.packages)[number];

const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a long name wrap after its scope, and not inside a word. */
function formatPackageName({ name }: LicensedPackage): string {
  return name.replace('/', `/${ZERO_WIDTH_SPACE}`);
}

export function LicencesScreen() {
  const { t } = useLocale();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen title={t('settings.licences')}>
      <Section>
        {licences.packages.map((licensedPackage) => (
          <Row
            key={licensedPackage.name}
            label={formatPackageName(licensedPackage)}
            description={licensedPackage.licence}
            onPress={() => setOpenPackage(licensedPackage)}
          />
        ))}
      </Section>
      {openPackage && (
        <Sheet title={formatPackageName(openPackage)} onClose={() => setOpenPackage(null)}>
          <AppText selectable variant="label" tone="textSecondary">
            {licences.texts[openPackage.textIndex]}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
