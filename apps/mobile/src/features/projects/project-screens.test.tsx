import { screen } from '@testing-library/react-native';
import { fillFields, pressByText, pressByLabel, renderDemoApp } from '../../../test/render-app.tsx';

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
