import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ScanDefinition } from '@/domain/scans';

import { NO_REPLY, StubReply } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { SAVED_SCAN, SCAN_CATALOG } from '../../../test/scans';
import { pressButton } from '../../../test/userActions';
import { ScanEditorScreen } from './ScanEditorScreen';

async function renderEditor(scan?: ScanDefinition, replies = {}) {
  const result = await renderScreen(<ScanEditorScreen route={{ params: { scan } }} />, {
    'GET /scans/catalog': SCAN_CATALOG,
    'POST /scans': SAVED_SCAN,
    ...replies,
  });
  await screen.findByLabelText('Scan name');
  return result;
}

async function chooseOption(buttonName: RegExp, optionName: RegExp) {
  await pressButton(buttonName);
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
}

test('saves a crossing with a negative value', async () => {
  const { api, onNavigate } = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Scan name'), 'Fallers');
  await chooseOption(/Comparison 1/, /Crosses below/);
  fireEvent.changeText(screen.getByLabelText('Value 1'), '1.5');
  await pressButton('Change the sign of value 1');
  await pressButton('Save scan');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ScanResults', { scan: SAVED_SCAN }));
  expect(api.getRequests('POST /scans')[0]?.body).toEqual({
    name: 'Fallers',
    universe: { exchange: 'NSE', segment: 'EQ' },
    conditions: [{ field: 'changePct', op: 'crossesBelow', value: '-1.5000' }],
  });
});

test('a missing name and value are marked, and nothing is sent', async () => {
  const { api } = await renderEditor();

  await pressButton('Save scan');

  expect(screen.getByText('Give the scan a name.')).toBeVisible();
  expect(screen.getByText('Enter a number, like 2.5')).toBeVisible();
  expect(api.getRequests('POST /scans')).toEqual([]);
});

test('a sixth condition cannot be added', async () => {
  await renderEditor({ ...SAVED_SCAN, conditions: Array(4).fill(SAVED_SCAN.conditions[0]) });

  await pressButton('Add condition');

  expect(screen.queryByRole('button', { name: 'Add condition' })).toBeNull();
  expect(screen.getByText(/A scan takes up to 5 conditions/)).toBeVisible();
});

test('a field that cannot cross falls back to the plain comparison', async () => {
  await renderEditor();

  await chooseOption(/Comparison 1/, /Crosses above/);
  await chooseOption(/Field 1/, /Circuit/);

  expect(screen.getByRole('button', { name: 'Comparison 1: Above' })).toBeVisible();
});

test('a failed save is shown and keeps what was typed', async () => {
  await renderEditor(SAVED_SCAN, { 'PUT /scans/7': NO_REPLY });
  fireEvent.changeText(screen.getByLabelText('Value 1'), '4');

  await pressButton('Save scan');

  expect(await screen.findByText(/could not reach/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value 1')).toHaveDisplayValue('4');
});

test('a scan is deleted after a confirmation', async () => {
  const { api } = await renderEditor(SAVED_SCAN, { 'DELETE /scans/7': new StubReply(204) });

  await pressButton('Delete scan');
  await pressButton('Delete');

  await waitFor(() => expect(api.getRequests('DELETE /scans/7')).toHaveLength(1));
});
