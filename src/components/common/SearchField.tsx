import { useLocale } from '../../hooks/useStores';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useLocale();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search-outline" size={19} tone="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            tone="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
