import type { SentAlert } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { CheckInBadge } from '../../../components/alerts/CheckInBadge';
import { CheckInButtons } from '../../../components/alerts/CheckInButtons';
import { HelpRequestSheet } from '../../../components/alerts/HelpRequestSheet';
import { useCheckInState } from '../../../components/alerts/useCheckInState';
import { Footer } from '../../../components/common/Footer';
import { Text } from '../../../components/common/Text';
import { UnsentHelpNotice } from '../../../components/outbox/UnsentHelpNotice';

/** In points at the default text size. A shorter window gets compact buttons. */
const MIN_FULL_SIZE_HEIGHT = 640;

export function CheckInFooter({ alert }: { alert: SentAlert }): ReactElement {
  const { t } = useTranslation();
  const checkInState = useCheckInState(alert);
  const { height, fontScale } = useWindowDimensions();
  const [isHelpSheetVisible, setIsHelpSheetVisible] = useState(false);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.container}>
        <Footer>
          <UnsentHelpNotice />
          {checkInState ? (
            <CheckInBadge state={checkInState} hasHint={checkInState.response !== 'need_help'} />
          ) : (
            <Text
              variant="secondary"
              weight="semibold"
              color="secondary"
              maxFontSizeMultiplier={1.5}
            >
              {t('alerts.checkIn.prompt')}
            </Text>
          )}
          <CheckInButtons
            alertId={alert.id}
            selectedResponse={checkInState?.response}
            isCompact={height / fontScale < MIN_FULL_SIZE_HEIGHT}
            onRequestHelp={() => setIsHelpSheetVisible(true)}
          />
        </Footer>
      </ScrollView>
      <HelpRequestSheet
        alert={alert}
        isVisible={isHelpSheetVisible}
        onClose={() => setIsHelpSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // With large text on a small phone, the footer scrolls and leaves room for the alert.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
});
