import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'primary',
  size = 24,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
