import { screen, userEvent } from '@testing-library/react-native';

import { useDevices } from '@/hooks/queries/client';

import { NO_REPLY } from '../../../test/apiStub';
import { goOffline } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { QueryState } from './QueryState';
import { Text } from './Text';

const ROUTE = 'GET /client/devices';

function DeviceCount() {
  return (
    <QueryState
      query={useDevices()}
      isEmpty={({ items }) => items.length === 0}
      empty={<Text>No devices</Text>}
    >
      {({ items }) => <Text>{items.length} devices</Text>}
    </QueryState>
  );
}

test('shows a skeleton and then the empty state', async () => {
  await renderScreen(<DeviceCount />, { [ROUTE]: { items: [] } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('No devices')).toBeOnTheScreen();
});

test('loads again on Retry', async () => {
  const { api } = await renderScreen(<DeviceCount />, { [ROUTE]: NO_REPLY });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.replies[ROUTE] = { items: [{}, {}] };

  await userEvent.press(retryButton);

  expect(await screen.findByText('2 devices')).toBeOnTheScreen();
});

test('keeps the data and adds its timestamp while offline', async () => {
  await renderScreen(<DeviceCount />, { [ROUTE]: { items: [{}, {}] } });
  await screen.findByText('2 devices');

  goOffline();

  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('2 devices')).toBeOnTheScreen();
});
