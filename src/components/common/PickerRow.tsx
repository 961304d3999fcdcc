import { useState } from 'react';

import type { IconName } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Row } from './Row';

interface PickerRowProps<Value extends string> {
  icon: IconName;
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  getIcon?(value: Value): IconName;
  onChange(value: NoInfer<Value>): void;
}

/** A row that shows the selected value and opens a sheet of the others. */
export function PickerRow<Value extends string>({
  icon,
  label,
  values,
  selectedValue,
  getLabel,
  getIcon,
  onChange,
}: PickerRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          values={values}
          selectedValue={selectedValue}
          getOption={(value) => ({ label: getLabel(value), icon: getIcon?.(value) })}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
