import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import type { ToneName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WinterIllustration } from './WinterIllustration';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the default illustration. */
  icon?: IconName;
  /** The colour of `icon`. */
  tone?: ToneName;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={44} tone={tone} />
        </View>
      ) : (
        <WinterIllustration />
      )}
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="tinted" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.sm,
  },
  iconCircle: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, minWidth: 160 },
});
