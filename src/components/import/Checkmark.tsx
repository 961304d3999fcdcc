import { Icon } from '../common/Icon';

/** The mark of a row that has the checkbox role. */
export function Checkmark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isChecked ? 'accent' : 'textSecondary'}
    />
  );
}
