import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { formatTime } from '../../i18n/format-time';
import { spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';
import { RESPONSE_STYLES } from './response-styles';
import type { CheckInState } from './useCheckInState';

const CONFIRMATION_START_SCALE = 0.85;

/** A scale that springs to 1 when `isSent` becomes true. */
function useConfirmationScale(isSent: boolean): Animated.Value {
  const [scale] = useState(() => new Animated.Value(1));
  const shouldReduceMotion = useReduceMotion() ?? true;
  const wasSent = useRef(isSent);
  useEffect(() => {
    const isConfirmation = isSent && !wasSent.current;
    wasSent.current = isSent;
    if (!isConfirmation || shouldReduceMotion) return;
    scale.setValue(CONFIRMATION_START_SCALE);
    Animated.spring(scale, { toValue: 1, speed: 16, bounciness: 9, useNativeDriver: true }).start();
    return () => scale.setValue(1);
  }, [isSent, shouldReduceMotion, scale]);
  return scale;
}

function renderBadge({ response, updatedAt, syncStatus }: CheckInState): ReactElement {
  const { tone, selectedIcon } = RESPONSE_STYLES[response];
  const values = {
    response: t(`common.response.${response}`),
    time: formatTime(updatedAt, new Date()),
  };
  if (syncStatus === 'sent') {
    return <Badge tone={tone} icon={selectedIcon} label={t('alerts.checkIn.sent', values)} />;
  }
  return (
    <Badge
      tone={response === 'need_help' ? 'danger' : 'neutral'}
      icon="clock-outline"
      label={t(`alerts.checkIn.${syncStatus}`, values)}
    />
  );
}

interface CheckInBadgeProps {
  state: CheckInState;
  /** Pass false where a notice already explains that the check-in is queued. */
  hasHint?: boolean;
}

export function CheckInBadge({ state, hasHint = true }: CheckInBadgeProps): ReactElement {
  const scale = useConfirmationScale(state.syncStatus === 'sent');
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.badge, { transform: [{ scale }] }]}>
        {renderBadge(state)}
      </Animated.View>
      {hasHint && state.syncStatus === 'queued' && (
        <Text variant="caption" color="caption">
          {t('alerts.checkIn.queuedHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
});
