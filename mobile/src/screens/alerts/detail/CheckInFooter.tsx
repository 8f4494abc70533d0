import type { SentAlert } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckInBadge } from '../../../components/alerts/CheckInBadge';
import { CheckInButtons } from '../../../components/alerts/CheckInButtons';
import { HelpRequestSheet } from '../../../components/alerts/HelpRequestSheet';
import { useCheckInState } from '../../../components/alerts/useCheckInState';
import { Footer } from '../../../components/common/Footer';
import { Text } from '../../../components/common/Text';
import { UnsentHelpNotice } from '../../../components/outbox/UnsentHelpNotice';

export function CheckInFooter({ alert }: { alert: SentAlert }): ReactElement {
  const { t } = useTranslation();
  const checkInState = useCheckInState(alert);
  const [isHelpSheetVisible, setIsHelpSheetVisible] = useState(false);

  return (
    <>
      <Footer>
        <UnsentHelpNotice />
        {checkInState ? (
          <CheckInBadge state={checkInState} />
        ) : (
          <Text variant="secondary" weight="semibold" color="secondary" maxFontSizeMultiplier={1.5}>
            {t('alerts.checkIn.prompt')}
          </Text>
        )}
        <CheckInButtons
          alertId={alert.id}
          selectedResponse={checkInState?.response}
          onRequestHelp={() => setIsHelpSheetVisible(true)}
        />
      </Footer>
      <HelpRequestSheet
        alert={alert}
        isVisible={isHelpSheetVisible}
        onClose={() => setIsHelpSheetVisible(false)}
      />
    </>
  );
}
