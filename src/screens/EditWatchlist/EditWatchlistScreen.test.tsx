import { ScrollView } from 'react-native';

import { INFY, RELIANCE } from '../../../test/instruments';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { fillWatchlist, getWatchlistSymbols } from '../../../test/watchlists';
import { EditWatchlistScreen } from './EditWatchlistScreen';

// Reanimated follows a scroll view by its native tag, which React Native's mock lacks.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

test.each([
  ['Move INFY up', ['INFY', 'RELIANCE']],
  ['Move RELIANCE down', ['INFY', 'RELIANCE']],
  ['Remove RELIANCE', ['INFY']],
])('"%s" works without a gesture', async (name, expected) => {
  await renderScreen(<EditWatchlistScreen />);
  await fillWatchlist([RELIANCE, INFY]);

  await pressButton(name);

  expect(getWatchlistSymbols()).toEqual(expected);
});
