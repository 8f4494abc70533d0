import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/theme-context';
import type { ToneName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this width, in points at the normal text size, the action moves under the message. */
const MIN_INLINE_ACTION_WIDTH = 350;

interface NoticeProps {
  /** Shown in bold before the message. */
  title?: string;
  message?: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message. One with the `danger` tone is announced to screen readers. */
export function Notice({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, message].filter(Boolean).join(' ') : null);
  const { width, fontScale } = useWindowDimensions();
  const isActionInline = width / fontScale >= MIN_INLINE_ACTION_WIDTH;
  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      hitSlop={14}
      style={isActionInline ? styles.inlineAction : styles.stackedAction}
    >
      <Text
        variant="secondary"
        weight="semibold"
        tone={tone === 'neutral' ? 'primary' : tone}
        style={styles.actionLabel}
      >
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        tone={tone}
      />
      <View style={styles.text}>
        {title ? (
          <Text variant="secondary" weight="semibold" tone={tone} style={styles.paragraph}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" tone={tone} style={styles.paragraph}>
            {message}
          </Text>
        ) : null}
        {!isActionInline && actionButton}
      </View>
      {isActionInline && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  paragraph: { maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
  inlineAction: { maxWidth: '40%' },
  stackedAction: { width: '100%', marginTop: spacing.sm },
});
