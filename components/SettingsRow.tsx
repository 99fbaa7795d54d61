import { sizes } from '@/styles';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export interface SettingsRowProps extends ListRowProps {
  icon?: IconName;
  isDestructive?: boolean;
}

export function SettingsRow({
  icon,
  isDestructive = false,
  ...rowProps
}: SettingsRowProps) {
  return (
    <ListRow
      leading={
        icon && (
          <Icon
            name={icon}
            size={24}
            color={isDestructive ? 'danger' : 'primary'}
          />
        )
      }
      titleColor={isDestructive ? 'danger' : 'text'}
      titleWeight="regular"
      minHeight={sizes.settingsRow}
      {...rowProps}
    />
  );
}
