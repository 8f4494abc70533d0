import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import type { ToneName } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (
    initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')
  ).toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'tinted' | 'danger' | 'onHeader';
}

export function Avatar({ name, size = 40, variant = 'tinted' }: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const { tint, text } = {
    tinted: tones.primary,
    danger: { tint: colors.dangerFill, text: colors.onFill },
    onHeader: { tint: colors.onHeader, text: colors.headerStart },
  }[variant];
  return (
    <View
      aria-hidden
      style={[
        styles.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint },
      ]}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** An icon on a tinted rounded square, for the start of a row. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.centered,
        styles.tile,
        { width: size, height: size, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={size * 0.55} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { borderRadius: radius.control },
});
