import { View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import type { TranslationKey } from '../../i18n/translate';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Section, SectionBlock } from '../common/Section';

interface StepListProps {
  title: string;
  footnote?: string;
  stepKeys: readonly TranslationKey[];
}

export function StepList({ title, footnote, stepKeys }: StepListProps) {
  const styles = useStyles();
  const { t, formatNumber } = useLocale();
  return (
    <Section title={title} footnote={footnote}>
      {stepKeys.map((key, index) => (
        <SectionBlock key={key}>
          <View accessible style={styles.step}>
            <View style={styles.number}>
              <AppText variant="labelStrong" tone="accent" maxFontSizeMultiplier={1.3}>
                {formatNumber(index + 1)}
              </AppText>
            </View>
            <AppText variant="label" style={styles.text}>
              {t(key)}
            </AppText>
          </View>
        </SectionBlock>
      ))}
    </Section>
  );
}

const useStyles = createStylesHook((palette) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.accentSoft,
  },
  text: { flex: 1 },
}));
