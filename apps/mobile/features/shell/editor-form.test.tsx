import { fireEvent, screen } from '@testing-library/react-native';
import { buildBaseCase, buildField, FARM_ID, FIELD_ID } from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton } from '@/test/user-actions';

// The field editor stands for every form: they share useEditorForm and its inputs.
const NEW_FIELD = { records: buildBaseCase({ field: [] }), path: `/field-editor?farmId=${FARM_ID}` };
const EXISTING_FIELD = { records: buildBaseCase(), path: `${NEW_FIELD.path}&fieldId=${FIELD_ID}` };

async function fillForm(hectares: string) {
  await fillInput('Field name', 'Pan Oos');
  await fillInput('Hectares', hectares);
}

it('saves a number typed with a decimal comma', async () => {
  const { api } = await renderApp(NEW_FIELD);

  await fillForm('80,5');
  await pressButton('Save');

  expect(api.getRecords('field')).toMatchObject([{ name: 'Pan Oos', hectares: 80.5 }]);
});

it('shows the limits under an invalid number and keeps the typed text', async () => {
  await renderApp(NEW_FIELD);

  await fillForm('100001');
  await pressButton('Save');

  expect(screen.getByText('Enter more than 0, up to 100 000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hectares')).toHaveDisplayValue('100001');
});

it('offers both readings of an ambiguous number', async () => {
  const { api } = await renderApp(NEW_FIELD);
  await fillForm('1,250');
  expect(screen.getByText('Do you mean 1.25 or 1 250?')).toBeOnTheScreen();

  await pressButton('1 250');
  await pressButton('Save');

  expect(api.getRecords('field')).toMatchObject([{ hectares: 1250 }]);
});

it('ignores a second tap on Save', async () => {
  const { api } = await renderApp(NEW_FIELD);
  await fillForm('80');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Save');

  expect(api.getRequests('POST /sync/push')).toHaveLength(1);
});

it('stays open when the farmer declines to discard edits', async () => {
  await renderApp(NEW_FIELD);
  await fillForm('80');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Hectares')).toHaveDisplayValue('80');
});

it('closes without saving when the farmer discards edits', async () => {
  const { api, getPathname } = await renderApp(NEW_FIELD);
  await fillForm('80');

  await pressButton('Close');
  await pressButton('Discard');

  expect(getPathname()).toBe('/');
  expect(api.getRecords('field')).toEqual([]);
});

it('reports a failed write, and creates one record when saved again', async () => {
  const { api, keyValueStorage } = await renderApp(NEW_FIELD);
  await fillForm('80');
  keyValueStorage.failOperation('write');
  await pressButton('Save');
  expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();

  keyValueStorage.clearFaults();
  await pressButton('Save');

  expect(screen.getByText('Field saved')).toBeOnTheScreen();
  expect(api.getRecords('field')).toHaveLength(1);
});

it('keeps typed text when a sync changes the record', async () => {
  const { api, triggerSync } = await renderApp(EXISTING_FIELD);
  await fillInput('Hectares', '120');

  api.seedRecords({ field: [buildField({ hectares: 90, updatedAt: '2027-01-09T08:00:00.000Z' })] });
  await triggerSync();

  expect(screen.getByLabelText('Hectares')).toHaveDisplayValue('120');
});

it('says so when another phone deletes the record', async () => {
  const { api, triggerSync } = await renderApp(EXISTING_FIELD);

  api.seedRecords({ field: [buildField({ deleted: true, updatedAt: '2027-01-09T08:00:00.000Z' })] });
  await triggerSync();

  expect(screen.getByText('It was deleted, perhaps on another phone.')).toBeOnTheScreen();
});

it('restores a deleted record with Undo', async () => {
  const { api } = await renderApp(EXISTING_FIELD);
  await pressButton('Delete field');
  await pressButton('Delete');
  expect(api.getRecords('field')).toMatchObject([{ deleted: true }]);

  await pressButton('Undo');

  expect(api.getRecords('field')).toMatchObject([{ deleted: false }]);
});
