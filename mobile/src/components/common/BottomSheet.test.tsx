import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderApp } from '../../../test/render-app';
import { pressButton, renderFeed } from '../../../test/render-feed';
import { ScreenObscuredContext } from '../../hooks/useIsScreenObscured';
import { BottomSheet } from './BottomSheet';

const getVisibleModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible);

async function openHelpSheet() {
  const app = await renderFeed([buildSentAlert()]);
  await pressButton('I need help');
  await screen.findByText('Ask your safety team for help?');
  return app;
}

test("Android's Back button closes a sheet", async () => {
  await openHelpSheet();

  act(() => fireEvent(getVisibleModals()[0]!, 'requestClose'));

  await waitFor(() => expect(getVisibleModals()).toHaveLength(0));
});

test('a sheet closes when another screen opens', async () => {
  const app = await openHelpSheet();

  await app.navigate('About');

  await waitFor(() => expect(getVisibleModals()).toHaveLength(0));
});

test('"Discard changes" closes the sheet and then the form', async () => {
  const app = await renderApp();
  await app.navigate('ReportIssue');
  fireEvent.changeText(await screen.findByLabelText('What happened?'), 'The map is blank');
  await screen.findByText('16 / 1,000');
  act(() => app.runtime.navigationRef.goBack());

  await pressButton('Discard changes');

  await waitFor(() => expect(app.runtime.navigationRef.getCurrentRoute()?.name).toBe('Alerts'));
});

test('a sheet that closes behind the lock screen reports that it is hidden', () => {
  const onHidden = jest.fn();
  const buildSheet = (isVisible: boolean) => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ScreenObscuredContext value>
        <BottomSheet isVisible={isVisible} title="Send" onClose={jest.fn()} onHidden={onHidden} />
      </ScreenObscuredContext>
    </SafeAreaInsetsContext>
  );
  render(buildSheet(true));

  screen.rerender(buildSheet(false));

  expect(onHidden).toHaveBeenCalledTimes(1);
});
