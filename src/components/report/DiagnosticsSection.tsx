import { StyleSheet } from 'react-native';

import { type Diagnostics, formatDiagnostics } from '../../domain/diagnostics';
import { useLocale, useStores } from '../../hooks/useStores';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Section, SectionBlock } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

interface DiagnosticsSectionProps {
  /** The snapshot that is both displayed and sent; null while the switch is off. */
  diagnostics: Diagnostics | null;
  onChange(diagnostics: Diagnostics | null): void;
}

export function DiagnosticsSection({ diagnostics, onChange }: DiagnosticsSectionProps) {
  const { t } = useLocale();
  const { collectDiagnostics } = useStores().reports.getState();

  return (
    <Section>
      <SwitchRow
        icon="pulse-outline"
        label={t('report.diagnostics')}
        description={t('report.diagnosticsDescription')}
        isOn={diagnostics !== null}
        onChange={async (isOn) => onChange(isOn ? await collectDiagnostics() : null)}
      />
      {diagnostics && (
        <SectionBlock>
          <AppText selectable variant="caption" tone="textSecondary" style={styles.preview}>
            {formatDiagnostics(diagnostics)}
          </AppText>
        </SectionBlock>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { fontFamily: FONT_FAMILIES.mono, writingDirection: 'ltr' },
});
