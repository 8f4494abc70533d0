import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import type { ColorName, ToneName } from '../../theme/themes';

const MAX_INLINE_ICON_SCALE = 1.5;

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

/** An icon beside text, which grows with the user's text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Icon {...props} size={size * Math.min(fontScale, MAX_INLINE_ICON_SCALE)} />;
}
