import { screen, userEvent } from '@testing-library/react-native';

import { INFY, RELIANCE } from '../../../test/instruments';
import { renderScreen } from '../../../test/render';
import { fillWatchlist, getWatchlistSymbols } from '../../../test/watchlists';
import { EditWatchlistScreen } from './EditWatchlistScreen';

test.each([
  ['Move INFY up', ['INFY', 'RELIANCE']],
  ['Move RELIANCE down', ['INFY', 'RELIANCE']],
  ['Remove RELIANCE', ['INFY']],
])('"%s" works without a gesture', async (name, expected) => {
  await renderScreen(<EditWatchlistScreen />);
  await fillWatchlist([RELIANCE, INFY]);

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getWatchlistSymbols()).toEqual(expected);
});
