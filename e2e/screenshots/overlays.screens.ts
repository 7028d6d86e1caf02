// Fails for a sheet or modal that has no picture, and captures those that no feature's scenario opens.
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference } from 'es-toolkit';
import { rootDirectory } from '../../dev/scripts/expo-cli.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';
import { overlayPictureNames } from './overlay-pictures.ts';

const OVERLAY_ELEMENT_PATTERN = /<(ActionSheet|BottomSheet|FormModal|Modal|MoreMenu|PageModal|Sheet)\s/g;
/** These define the components above, and have no content of their own. */
const DEFINITION_PATHS = ['ui/overlays/*', 'ui/forms/form-screen.tsx'];

test('every sheet and modal is in overlayPictureNames', () => {
  const sourceDirectory = join(rootDirectory, 'apps/mobile/src');
  const paths = globSync('**/*.tsx', { cwd: sourceDirectory, exclude: ['**/*.test.tsx', ...DEFINITION_PATHS] });

  const uncoveredPaths = paths.filter((path) => {
    const overlayCount = readFileSync(join(sourceDirectory, path), 'utf8').match(OVERLAY_ELEMENT_PATTERN)?.length ?? 0;
    return overlayCount > (overlayPictureNames[path]?.length ?? 0);
  });

  expect(uncoveredPaths).toEqual([]);
  expect(difference(Object.keys(overlayPictureNames), paths)).toEqual([]);
});

test('every name in overlayPictureNames is captured by a scenario', () => {
  const scenarios = globSync(join(import.meta.dirname, '*.screens.ts')).map((path) => readFileSync(path, 'utf8'));

  const uncapturedNames = Object.values(overlayPictureNames)
    .flat()
    .filter((name) => !scenarios.some((scenario) => scenario.includes(`captureScreen(page, '${name}')`)));

  expect(uncapturedNames).toEqual([]);
});

test("a client's menu", async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Clients');
  await phone.tapButtons('Bay Strata', 'More');
  await captureScreen(page, 'client-menu');
});

test("an expense's menu", async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.openTab('Money');
  await phone.chooseOption('Expenses');
  await phone.tapButtons('Southern Mobile', 'More');
  await captureScreen(page, 'expense-menu');
});

test("a job editor's pickers", async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.startRecord('Job');
  await phone.tapButtons('New client');
  await phone.fillFields({ Name: 'Ada Wong' });
  await phone.tapButtons('Save client', 'Add address');
  await captureScreen(page, 'location-new');
  await phone.tapButtons('Cancel', 'Ada Wong');
  await captureScreen(page, 'client-change');
  await phone.tapButtons('Cancel');
  await page.getByRole('button', { name: /^Start:/ }).click();
  await captureScreen(page, 'time-sheet');
});
