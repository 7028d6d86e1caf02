import { screen } from '@testing-library/react-native';
import {
  createSignedInDevice,
  pressByLabel,
  pressByText,
  renderApp,
  type TestDevice,
} from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

let device: TestDevice;
beforeAll(async () => {
  device = await createSignedInDevice();
});

test.each([
  ['Quote', /^\/quotes\/[\da-f-]{36}$/],
  ['Job', /^\/jobs\/new$/],
  ['Invoice', /^\/invoices\/[\da-f-]{36}$/],
  ['Expense', /^\/expenses\/new$/],
  ['Project', /^\/projects\/new$/],
  ['Lead', /^\/leads\/new$/],
  ['Client', /^\/clients\/new$/],
])('%s in the Create sheet closes it and opens %s', async (label, expectedPathname) => {
  const { getPathname } = await renderApp(device);
  await pressByLabel('Create');
  const sheetText = await screen.findByText('Book in some work');

  await pressByText(label);

  expect(getPathname()).toMatch(expectedPathname);
  expect(sheetText).not.toBeOnTheScreen();
});
