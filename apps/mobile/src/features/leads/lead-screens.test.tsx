import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

test('calling a new lead opens the dialler and marks it contacted', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderDemoApp();

  await pressByText('New lead: Jack Wu', 'Call');

  expect(await screen.findByLabelText('Status: Contacted')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('tel:+61491572665');
});

test("converting a lead with a client's phone links that client", async () => {
  await renderDemoApp();

  await pressByText('New lead: Thomas Nguyen', 'Convert to client', 'Same phone · 3 Byrne St, Leichhardt');

  expect(await screen.findByText('5/60 Marion St, Leichhardt')).toBeOnTheScreen();
});

test('a lead is deleted from its menu', async () => {
  await renderDemoApp();
  await pressByText('New lead: Jack Wu');
  await pressByLabel('More');

  await pressByText('Delete lead');

  await screen.findByText('New lead: Thomas Nguyen');
  await waitFor(() => expect(screen.queryByText('New lead: Jack Wu')).toBeNull());
});
