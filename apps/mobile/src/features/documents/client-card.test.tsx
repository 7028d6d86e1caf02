import { screen } from '@testing-library/react-native';
import { fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

test('Add address selects the new address for a client who had none', async () => {
  await renderDemoApp();
  await pressByLabel('Create');
  await pressByText('Quote', 'New client');
  await fillFields({ Name: 'Ada Wong' });
  await pressByText('Save client', 'Add address');
  await fillFields({ Address: '4 Hill St, Balmain NSW 2041' });

  await pressByText('Save address');

  expect(await screen.findByText(/4 Hill St, Balmain/)).toBeOnTheScreen();
  expect(screen.queryByText('Add address')).toBeNull();
});
