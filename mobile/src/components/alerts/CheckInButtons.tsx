import { checkInResponseSchema, type CheckInResponse } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { submitCheckIn } from '../../store/outbox-thunks';
import { sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { RESPONSE_STYLES } from './response-styles';

/** The narrowest window, in points at the default text size, on which a card fits three buttons. */
const MIN_SINGLE_ROW_WIDTH = 375;

interface CheckInButtonsProps {
  alertId: string;
  selectedResponse?: CheckInResponse;
  /** "I need help" is sent from a confirmation sheet, which the screen owns. */
  onRequestHelp: () => void;
  /** For a card or a short window. */
  isCompact?: boolean;
}

export function CheckInButtons({
  alertId,
  selectedResponse,
  onRequestHelp,
  isCompact = false,
}: CheckInButtonsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = isCompact && width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  function handlePress(response: CheckInResponse): void {
    if (response === 'need_help') onRequestHelp();
    else void dispatch(submitCheckIn({ alertId, response }));
  }

  return (
    <View style={[styles.buttons, isSingleRow && styles.singleRow]}>
      {checkInResponseSchema.options.map(response => {
        const { tone, icon, selectedIcon } = RESPONSE_STYLES[response];
        const isSelected = response === selectedResponse;
        return (
          <Button
            key={response}
            label={t(`common.response.${response}`)}
            aria-selected={isSelected}
            variant={isSelected ? 'filled' : 'tinted'}
            tone={tone}
            icon={isSelected ? selectedIcon : icon}
            isCompact={isCompact}
            onPress={() => handlePress(response)}
            style={isSingleRow ? styles.singleRowButton : styles.wrappedButton}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  singleRow: { gap: 6 },
  singleRowButton: { flexGrow: 1, minHeight: sizes.control, paddingHorizontal: spacing.xs },
  wrappedButton: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm },
});
