import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ isOn, onChange, disabled, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={10}
          trackColor={{ false: colors.track, true: colors.primaryFill }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.track}
        />
      }
    />
  );
}
