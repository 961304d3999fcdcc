import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  MAX_REPORT_LENGTH,
  MIN_REPORT_LENGTH,
  REPORT_CATEGORIES,
  type ReportForm,
  reportFormSchema,
} from '../../domain/issueReport';
import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { SectionTitle } from '../common/Section';
import { TextField } from '../common/TextField';

function useReportField(control: Control<ReportForm>, name: keyof ReportForm, message: string) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value) => reportFormSchema.shape[name].safeParse(value).success,
    },
  });
  const { ref, value, onChange, onBlur } = field;
  return {
    ref,
    value,
    onChangeText: onChange,
    onBlur,
    error: fieldState.invalid ? message : undefined,
  };
}

export function ReportFields({ control }: { control: Control<ReportForm> }) {
  const { t } = useLocale();
  const { field: categoryField } = useController({ control, name: 'category' });
  const textError = t('report.textError', { min: MIN_REPORT_LENGTH, max: MAX_REPORT_LENGTH });
  const textProps = useReportField(control, 'text', textError);
  const addressProps = useReportField(control, 'replyAddress', t('report.replyAddressError'));

  return (
    <>
      <View style={styles.categories}>
        <SectionTitle>{t('report.category')}</SectionTitle>
        <ChipGroup radioLabel={t('report.category')}>
          {REPORT_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              label={t(`report.categories.${category}`)}
              isSelected={category === categoryField.value}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </ChipGroup>
      </View>
      <TextField
        {...textProps}
        label={t('report.text')}
        multiline
        maxCharacterCount={MAX_REPORT_LENGTH}
      />
      <TextField
        {...addressProps}
        label={t('report.replyAddress')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  categories: { gap: spacing.xs },
});
