import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
import { radius, sizes, spacing } from '../../theme/tokens';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { showToast } from './Toast';
import { Touchable } from './Touchable';

export function callPhoneNumber(number: string): void {
  Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
    showToast('error', t('common.emergency.callFailed', { number })),
  );
}

/** The "In danger right now? Call 911" row. */
export function EmergencyCall(): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.emergency.call')}
      onPress={() => callPhoneNumber('911')}
      style={styles.row}
    >
      <Text variant="secondary" weight="semibold" tone="danger" style={styles.prompt}>
        {t('common.emergency.prompt')}
      </Text>
      <InlineIcon name="phone" size={18} tone="danger" />
      <Text weight="bold" tone="danger">
        {t('common.emergency.call')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.control,
    backgroundColor: tones.danger.tint,
  },
  prompt: { flex: 1 },
}));
