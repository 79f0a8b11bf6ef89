import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { lockSession } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

import { CLIENT, SESSION } from '../test/accountData';
import { buildErrorReply, NO_REPLY, StubReply, type StubReplies } from '../test/apiStub';
import { buildTransfer, FUNDS } from '../test/portfolioData';
import { setUpDevice } from '../test/render';
import { App } from './App';

jest.mock('@/stores/realtime', () => ({ startRealtime: () => () => undefined }));

afterEach(() => useSignInStore.setState({ restart: null }));

async function launchApp(replies: StubReplies = {}) {
  const device = await setUpDevice({
    'POST /auth/code': {},
    'POST /auth/verify': SESSION,
    'POST /auth/pin/verify': {},
    ...replies,
  });
  render(<App services={device.services} />);
  return device;
}

async function submitClientId() {
  fireEvent.changeText(await screen.findByLabelText('Client ID'), ' ab1234 ');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterDigits(label: string, digits: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), digits);
}

async function submitCode() {
  await submitClientId();
  await enterDigits('Code', '481903');
}

const findTabBar = () => screen.findByRole('tab', { name: 'Account' });

test('shows a client with F&O the risk disclosure before the tabs', async () => {
  await launchApp();
  await submitCode();
  await enterDigits('PIN', '2580');

  expect(await screen.findByText(/9 out of 10/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'I understand' }));
  expect(await findTabBar()).toBeOnTheScreen();
});

test('takes a client without F&O straight to the tabs', async () => {
  await launchApp({ 'GET /client': { ...CLIENT, segmentsEnabled: ['EQ'] } });
  await submitCode();
  await enterDigits('PIN', '2580');

  expect(await findTabBar()).toBeOnTheScreen();
});

test('accepts a client ID in lower case and a code pasted with a space', async () => {
  const { api } = await launchApp();
  await submitClientId();
  await enterDigits('Code', '481 903');
  await screen.findByText('Enter your PIN');

  expect(api.getRequests('POST /auth/verify')[0]?.body).toEqual({
    clientId: 'AB1234',
    code: '481903',
    deviceName: 'Test phone',
  });
});

test('replaces a wrong code with the one that is typed after it', async () => {
  await launchApp({ 'POST /auth/verify': buildErrorReply(422, 'WRONG_CODE', 'Not right.') });
  await submitCode();
  await screen.findByText('Not right.');

  await enterDigits('Code', '48190355');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('55');
});

test('counts down a code lockout', async () => {
  await launchApp({
    'POST /auth/verify': buildErrorReply(429, 'CODE_LOCKED', 'Too many.', { 'Retry-After': '60' }),
  });
  await submitCode();

  expect(await screen.findByRole('button', { name: /Try again in \d:\d\d/ })).toBeDisabled();
});

test("shows a blocked client the broker's contacts", async () => {
  await launchApp({ 'POST /auth/verify': buildErrorReply(403, 'ACCOUNT_BLOCKED', 'Blocked.') });
  await submitCode();

  expect(await screen.findByText('Your account is blocked')).toBeOnTheScreen();
  expect(await screen.findByText('support@sauda.example')).toBeOnTheScreen();
});

test('sets no PIN when the two entries differ', async () => {
  const { api } = await launchApp({ 'POST /auth/verify': { ...SESSION, hasPin: false } });
  await submitCode();
  await enterDigits('New PIN', '2580');
  await enterDigits('Repeat PIN', '2581');

  expect(await screen.findByText(/did not match/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/pin')).toEqual([]);
});

test('reports a failed request by its route and status only', async () => {
  const { services } = await launchApp({
    'POST /auth/verify': buildErrorReply(500, 'ERROR', 'Our fault.'),
  });
  await submitCode();
  await screen.findByText('Our fault.');

  expect(services.crashReporter.reportError.mock.calls).toEqual([
    [new Error('POST /auth/verify failed: 500')],
  ]);
});

test('starts when every stored record is damaged', async () => {
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation();
  getItem.mockResolvedValue('{"version":1,"data":{"theme":7,"entries":[null]}}');

  await launchApp({ 'GET /client': { ...CLIENT, segmentsEnabled: ['EQ'] } });
  await submitCode();
  await enterDigits('PIN', '2580');

  expect(await findTabBar()).toBeOnTheScreen();
  getItem.mockImplementation(readItem);
});

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function openAccountTab() {
  await submitCode();
  await enterDigits('PIN', '2580');
  await pressButton('I understand');
  await fireEventAsync.press(await findTabBar());
}

test('shows the whole message for a wrong PAN', async () => {
  const message = 'That PAN is not right. 4 tries left.';
  const body = { code: 'WRONG_PAN', message, fields: { pan: message } };
  await launchApp({ 'POST /auth/pin/reset': new StubReply(422, body) });
  await submitCode();
  await pressButton('Forgot PIN?');
  fireEvent.changeText(await screen.findByLabelText('PAN'), 'ABCDE1234F');
  await pressButton('Continue');

  await enterDigits('New PIN', '2580');
  await enterDigits('Repeat PIN', '2580');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('sends a new code at once when a locked client resets the PIN', async () => {
  const { api } = await launchApp({ 'POST /auth/sign-out': {} });
  await openAccountTab();
  act(lockSession);

  await pressButton('Forgot PIN?');
  await pressButton('Reset PIN');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
});

test('returns to the payment after a PIN lock during the UPI hand-off', async () => {
  const transfer = buildTransfer({ status: 'initiated' });
  const { services } = await launchApp({
    'GET /funds': FUNDS,
    'POST /funds/pay-ins': { ...transfer, upiUrl: 'upi://pay?am=5000.00' },
  });
  services.upiLauncher.launchPayment.mockReturnValue(new Promise(() => undefined));
  await openAccountTab();
  await pressButton(/^Funds/);
  await pressButton('Add funds');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '5000');
  await pressButton('Pay ₹5,000.00 by UPI');
  await waitFor(() => expect(services.upiLauncher.launchPayment).toHaveBeenCalled());

  act(lockSession);
  await enterDigits('PIN', '2580');

  expect(await screen.findByText('Waiting for your bank')).toBeOnTheScreen();
});

test('repeats an unanswered withdrawal with the same ID after a PIN lock', async () => {
  const { api } = await launchApp({ 'GET /funds': FUNDS, 'POST /funds/withdraw': NO_REPLY });
  await openAccountTab();
  await pressButton(/^Funds/);
  await pressButton('Withdraw');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '5000');
  await pressButton('Withdraw ₹5,000.00');
  await pressButton('Confirm withdrawal');
  await screen.findByText(/safe to try again/);
  api.replies['POST /funds/withdraw'] = buildTransfer({ direction: 'out' });

  act(lockSession);
  await enterDigits('PIN', '2580');
  await pressButton('Withdraw ₹5,000.00');
  await pressButton('Confirm withdrawal');

  await screen.findByText('Withdrawal requested');
  const [first, second] = api.getRequests('POST /funds/withdraw');
  expect(second?.body).toEqual(first?.body);
});

test('opens the watchlist on Retry after a screen failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchApp({ 'GET /funds': { ...FUNDS, available: 'not a decimal' } });
  await openAccountTab();

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Watchlist' })).toBeSelected();
});
