import { screen, waitFor } from '@testing-library/react-native';
import { createSqliteOpener } from '../../../../../dev/fakes/node/node-sqlite.ts';
import { createTestDevice, fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

test('saving again after the price book failed adds the line once', async () => {
  const device = createTestDevice();
  const connection = await createSqliteOpener()('phone');
  device.services.openDatabase = () => Promise.resolve(connection);
  const { services } = await renderDemoApp(device);
  await connection.query(
    "create trigger failInsert before insert on savedItems begin select raise(abort, 'database or disk is full'); end",
    [],
  );
  await pressByLabel('Create');
  await pressByText('Job', 'Mia Chen', 'Add item');
  await fillFields({ Description: 'Sump pump', 'Price ex GST': '437' });
  await pressByText('Save to price book', 'Save item');
  await waitFor(() => expect(services.feedback.showToast).toHaveBeenCalled());
  await connection.query('drop trigger failInsert', []);

  await pressByText('Save item');

  await waitFor(() => expect(screen.queryByLabelText('Description')).toBeNull());
  expect(screen.getAllByText('1 × $437.00')).toHaveLength(1);
});
