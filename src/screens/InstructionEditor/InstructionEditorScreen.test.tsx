import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CLIENT } from '../../../test/accountData';
import { NO_REPLY } from '../../../test/apiStub';
import { buildInstrument } from '../../../test/instruments';
import { goLive, goOffline, publishQuote } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { InstructionEditorScreen } from './InstructionEditorScreen';

const ROUTE = 'POST /standing-instructions';
const SHARE = buildInstrument(7, 'ACME');

async function renderAlertAt(trigger: string) {
  const params = { instrument: SHARE, terms: { kind: 'alert' as const } };
  const { api } = await renderScreen(<InstructionEditorScreen route={{ params }} />, {
    [ROUTE]: NO_REPLY,
  });
  goLive();
  publishQuote(SHARE.token, 100);
  fireEvent.changeText(screen.getByLabelText('Trigger'), trigger);
  return api;
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Set alert' });
}

test('a trigger off the tick cannot be saved', async () => {
  await renderAlertAt('105.01');

  expect(getSaveButton()).toBeDisabled();
});

test('saving again after a lost reply repeats the same request', async () => {
  const api = await renderAlertAt('105');
  await userEvent.press(getSaveButton());
  await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(1));
  await waitFor(() => expect(getSaveButton()).not.toBeBusy());

  await userEvent.press(getSaveButton());

  await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(2));
  const [first, second] = api.getRequests(ROUTE);
  expect(second?.body).toEqual(first?.body);
});

test('nothing is sent while offline', async () => {
  const api = await renderAlertAt('105');
  goOffline();

  await userEvent.press(getSaveButton());

  expect(await screen.findByText(/offline/i)).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test('a GTT in an inactive segment shows a note in place of Buy and Sell', async () => {
  const params = { instrument: SHARE, terms: { kind: 'single' as const } };
  await renderScreen(<InstructionEditorScreen route={{ params }} />, {
    'GET /client': { ...CLIENT, segmentsEnabled: ['COM'] },
  });

  expect(await screen.findByText(/^Equity trading is not active/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Buy' })).toBeNull();
});
