import { screen } from '@testing-library/react-native';
import { createSqliteOpener } from '../../../../../dev/fakes/node/node-sqlite.ts';
import { createTestDevice, fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

let databaseLock = Promise.resolve();

/** Blocks the database while `action` runs, as a long sync does. */
async function runWhileBlocked(action: () => Promise<void>): Promise<void> {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  databaseLock = promise;
  await action().finally(() => resolve(undefined));
}

beforeEach(async () => {
  const device = createTestDevice();
  const connection = await createSqliteOpener()('phone');
  device.services.openDatabase = () =>
    Promise.resolve({ query: (sql, parameters) => databaseLock.then(() => connection.query(sql, parameters)) });
  await renderDemoApp(device);
  await pressByText('Work', 'Jobs', 'Grease trap service');
  await pressByLabel('Visit options');
  await pressByText('Add extras');
  await screen.findByText('Labour, per hour');
});

test('an extra saved while the database is busy joins the price book', async () => {
  await runWhileBlocked(async () => {
    await pressByText('Add item');
    await fillFields({ Description: 'Degreaser', 'Price ex GST': '22' });
    await pressByText('Save item');
  });

  await screen.findByLabelText('Extras $24.20');
  await fillFields({ 'Search saved items': 'Degreaser' });
  expect(await screen.findByText('$22.00 ex GST · Material')).toBeOnTheScreen();
});

test('an extra saved while the database is busy does not overwrite a saved item', async () => {
  await pressByText('Add item');
  await screen.findByLabelText('Save to price book');

  await runWhileBlocked(async () => {
    await fillFields({ Description: 'Labour, per hour', 'Price ex GST': '22' });
    await pressByText('Save item');
  });

  await screen.findByLabelText('Extras $24.20');
  await fillFields({ 'Search saved items': 'Labour' });
  expect(await screen.findByText('$120.00 ex GST')).toBeOnTheScreen();
});
