import { View } from 'react-native';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Section } from './Section';
import { Sheet } from './Sheet';

interface OptionRowProps extends Pick<RowProps, 'icon' | 'label' | 'description' | 'value'> {
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps) {
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="checkmark" tone="accent" /> : null}
    />
  );
}

interface OptionSheetProps<Value extends string> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getOption(value: Value): Omit<OptionRowProps, 'isSelected' | 'onPress'>;
  /** The sheet closes after a selection. */
  onSelect(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value extends string>({
  title,
  values,
  selectedValue,
  getOption,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <Section>
          {values.map((value) => (
            <OptionRow
              key={value}
              {...getOption(value)}
              isSelected={value === selectedValue}
              onPress={() => {
                onSelect(value);
                onClose();
              }}
            />
          ))}
        </Section>
      </View>
    </Sheet>
  );
}
