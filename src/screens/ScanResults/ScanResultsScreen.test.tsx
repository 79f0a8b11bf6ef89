import { screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { LIST_TIME, PRICED_RELIANCE, SAVED_SCAN, SCAN_CATALOG } from '../../../test/scans';
import { ScanResultsScreen } from './ScanResultsScreen';

const MATCH = { ...PRICED_RELIANCE, values: { changePct: '3.00' } };

function renderResults(reply: object) {
  return renderScreen(<ScanResultsScreen route={{ params: { scan: SAVED_SCAN } }} />, {
    'GET /scans/catalog': SCAN_CATALOG,
    'POST /scans/run': reply,
  });
}

test('a match shows the value that matched', async () => {
  await renderResults({ items: [MATCH], matchCount: 1, scannedCount: 2500, ...LIST_TIME });

  expect(await screen.findByText('Change: +3.00%')).toBeVisible();
  expect(screen.getByText('1 of 2,500 matches')).toBeVisible();
});

test('a scan without matches suggests the next step', async () => {
  await renderResults({ items: [], matchCount: 0, scannedCount: 2500, ...LIST_TIME });

  expect(await screen.findByRole('button', { name: 'Edit conditions' })).toBeVisible();
});

test('a busy scanner gives its reason and Retry', async () => {
  await renderResults(buildErrorReply(429, 'TOO_MANY_REQUESTS', 'You have run many scans.'));

  expect(await screen.findByText('You have run many scans.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
