import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import type { ColorName, ToneName } from '../../theme/themes';
import { fonts, typography, type FontWeight, type TextVariant } from '../../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Uses the tone's text colour in place of `color`. */
  tone?: ToneName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        weight && { fontFamily: fonts[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
