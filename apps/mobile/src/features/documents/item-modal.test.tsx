import { screen, waitFor } from '@testing-library/react-native';
import { DomainError } from '@trade-service/domain';
import { fillFields, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';
import { saveToPriceBook } from '../price-book/save-to-price-book.ts';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));
jest.mock('../price-book/save-to-price-book.ts');

test('saving again after the price book failed adds the line once', async () => {
  const { services } = await renderDemoApp();
  jest.mocked(saveToPriceBook).mockRejectedValueOnce(new DomainError('not_found', 'The saved item was deleted'));
  await pressByLabel('Create');
  await pressByText('Job', 'Mia Chen', 'Add item');
  await fillFields({ Description: 'Sump pump', 'Price ex GST': '437' });
  await pressByText('Save to price book', 'Save item');
  await waitFor(() => expect(services.feedback.showToast).toHaveBeenCalled());

  await pressByText('Save item');

  await waitFor(() => expect(screen.queryByLabelText('Description')).toBeNull());
  expect(screen.getAllByText('1 × $437.00')).toHaveLength(1);
});
