import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/query/queryClient';
import { useSessionStore } from '@/stores/session';

import { CLIENT } from '../../../test/accountData';
import { NO_REPLY } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings(replies = {}) {
  const result = await renderScreen(<SettingsScreen />, { 'PATCH /client': CLIENT, ...replies });
  await screen.findByText('Zero plan');
  return result;
}

test('shows the settings that the server holds', async () => {
  await renderSettings({ 'GET /client': { ...CLIENT, theme: 'light', dataSaver: true } });

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(screen.getByRole('switch', { name: /Data saver/ })).toBeChecked();
});

test('saves a change on the server', async () => {
  const { api } = await renderSettings();

  await userEvent.press(screen.getByRole('switch', { name: /Helper hints/ }));

  await waitFor(() => expect(api.getRequests('PATCH /client')).toHaveLength(1));
  expect(api.getRequests('PATCH /client')[0]?.body).toMatchObject({ hintsOn: false });
});

test('keeps a change made offline and sends it after the next fetch', async () => {
  const { api } = await renderSettings({ 'PATCH /client': NO_REPLY });
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(api.getRequests('PATCH /client')).toHaveLength(1));

  api.replies['PATCH /client'] = CLIENT;
  void queryClient.refetchQueries();

  await waitFor(() => expect(api.getRequests('PATCH /client')).toHaveLength(2));
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('signs out on the phone and on the server after a confirmation', async () => {
  const { api } = await renderSettings({ 'POST /auth/sign-out': {} });

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(useSessionStore.getState().status).toBe('active');
  await userEvent.press(screen.getByLabelText('Sign out'));

  expect(useSessionStore.getState().status).toBe('signedOut');
  await waitFor(() =>
    expect(api.getRequests('POST /auth/sign-out')[0]?.authorization).toBe('Bearer session-token'),
  );
});
