import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import type { ColorName, ToneName } from '../../theme/themes';
import { fonts, typography, type FontWeight, type TextVariant } from '../../theme/tokens';

export const MAX_FONT_SCALE = 2;
/** As on both platforms, text that is already large grows less. */
const HEADING_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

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
      maxFontSizeMultiplier={HEADING_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
