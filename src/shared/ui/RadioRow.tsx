import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** One choice in a `CardGroup` that has the `radiogroup` role. */
export function RadioRow({
  isChecked,
  ...rowProps
}: ListRowProps & { isChecked: boolean }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      trailing={isChecked ? <Icon icon={Check} color="primaryText" /> : null}
    />
  );
}
