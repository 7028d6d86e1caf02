import { screen } from '@testing-library/react-native';
import { fillFields, pressByText, pressByLabel, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

beforeEach(async () => {
  await renderDemoApp();
  await pressByText('Work', 'Projects', 'Kitchen and ensuite renovation');
});

test('ticking a milestone advances the progress', async () => {
  await pressByLabel('Rough-in inspected');

  expect(await screen.findByText('3 of 4 milestones done')).toBeOnTheScreen();
});

test('a milestone with no name is refused beside its field', async () => {
  await pressByText('Add milestone', 'Save milestone');

  expect(await screen.findByText('Name the milestone.')).toBeOnTheScreen();
});

test("a material added on the job's screen counts as a cost", async () => {
  await pressByText('Measure up ensuite', 'Add material');

  await fillFields({ Description: 'Floor waste', 'Price ex GST': '60', 'Your cost each ex GST': '42.50' });
  await pressByText('Save material');

  expect(await screen.findByText('Materials $42.50')).toBeOnTheScreen();
});

test('a renamed project shows its new name', async () => {
  await pressByLabel('More');
  await pressByText('Rename project');

  await fillFields({ 'Project name': 'Ensuite only' });
  await pressByText('Save project');

  expect(await screen.findByRole('heading', { name: 'Ensuite only' })).toBeOnTheScreen();
});

test("Link an existing job says so when all the client's jobs are in a project", async () => {
  await pressByText('Link an existing job');

  expect(await screen.findByText('No jobs to link')).toBeOnTheScreen();
});

test("a receipt on the project is linked to a job's material from the breakdown", async () => {
  await pressByText('Add expense');
  await fillFields({ Amount: '900', Supplier: 'Reece' });
  await pressByText('Save expense');
  await screen.findByText('Expenses $818.18');

  await pressByText('Profit so far', 'Sink and tapware');
  await screen.findByText('Which receipt paid for it?');
  await pressByText('$900.00 · Tue 12 Jan');

  expect(await screen.findByText('Counted in the Reece receipt')).toBeOnTheScreen();
});
