import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme/theme-context';
import type { ColorName, ToneName } from '../../theme/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the tone's text colour in place of `color`. */
  tone?: ToneName;
}

/** Decorative: the control around an icon carries the accessibility label. */
export function Icon({ name, size = 22, color = 'caption', tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
}
