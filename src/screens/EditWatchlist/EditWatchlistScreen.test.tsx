import { screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { INFY, NIFTY, RELIANCE } from '../../../test/instruments';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { fillWatchlist, getWatchlistSymbols } from '../../../test/watchlists';
import { EditWatchlistScreen } from './EditWatchlistScreen';

// Reanimated follows a scroll view by its native tag, which React Native's mock lacks.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

async function renderEditor() {
  await renderScreen(<EditWatchlistScreen />);
  await fillWatchlist([RELIANCE, INFY, NIFTY]);
}

const selectRow = (name: RegExp) => userEvent.press(screen.getByRole('radio', { name }));

test('Move up raises the selected row', async () => {
  await renderEditor();

  await selectRow(/INFY/);
  await pressButton('Move up');

  expect(getWatchlistSymbols()).toEqual(['INFY', 'RELIANCE', 'NIFTY']);
});

test('repeated presses of Move down keep moving the same row', async () => {
  await renderEditor();

  await selectRow(/RELIANCE/);
  await pressButton('Move down');
  await pressButton('Move down');

  expect(getWatchlistSymbols()).toEqual(['INFY', 'NIFTY', 'RELIANCE']);
});

test('a row is removed without a gesture', async () => {
  await renderEditor();

  await pressButton('Remove RELIANCE');

  expect(getWatchlistSymbols()).toEqual(['INFY', 'NIFTY']);
});
