import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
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
  action?: ButtonProps;
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={44} color="primary" />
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

const useStyles = createThemedStyles(({ tones }) => ({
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
    backgroundColor: tones.primary.tint,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, minWidth: 160 },
}));
