import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** Set once the form's work is done: the guard lifts and the screen closes. */
  shouldClose?: boolean;
}

/** Asks before Back, swipe back or Android's Back button leaves a form with unsaved changes. */
export function DiscardChangesGuard({
  hasChanges,
  shouldClose = false,
}: DiscardChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !shouldClose, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  // iOS can leave a modal on screen when the screen that presented it is removed first.
  const confirmedAction = useRef<NavigationAction>(null);
  function discardChanges(): void {
    confirmedAction.current ??= blockedAction;
    setBlockedAction(null);
  }
  function dispatchConfirmedAction(): void {
    if (confirmedAction.current) navigation.dispatch(confirmedAction.current);
    confirmedAction.current = null;
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onHidden={dispatchConfirmedAction}
      onClose={() => setBlockedAction(null)}
    />
  );
}
