import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  isChecked,
  onChange,
  ...rowProps
}: CheckboxRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      titleWeight="medium"
      onPress={() => onChange(!isChecked)}
      trailing={<CheckMark isChecked={isChecked} />}
      {...rowProps}
    />
  );
}
