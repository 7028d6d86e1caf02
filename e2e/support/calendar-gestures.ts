import { expect, type Locator, type Page } from '@playwright/test';

/** The height of an hour on a grid with no overlap, and no visit shorter than 45 minutes. */
export const HOUR_HEIGHT = 64;

interface Point {
  x: number;
  y: number;
}

/** Matches the blocks of the job `title` in the day or week view. */
export function getVisitBlock(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}, .* – `) }).filter({ visible: true });
}

/** Matches the line that shows the target day and time during a drag. */
export function getDragBanner(page: Page): Locator {
  return page.getByTestId('drag-banner');
}

/** Waits until the day or week view has loaded and made its opening scroll. */
export async function waitForGrid(page: Page): Promise<void> {
  await expect(page.getByTestId('drag-surface')).toHaveCSS('opacity', '1');
}

/** Moves the pointer to the centre of `locator` and returns that point. */
export async function hoverCenter(locator: Locator): Promise<Point> {
  await waitForGrid(locator.page());
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Long-presses `block` until it lifts, and returns the position of the pointer, which stays down. */
export async function liftVisit(block: Locator): Promise<Point> {
  const page = block.page();
  const center = await hoverCenter(block);
  await page.mouse.down();
  await expect(getDragBanner(page)).toBeVisible();
  return center;
}

export async function dragVisit(block: Locator, distanceY: number): Promise<void> {
  const { mouse } = block.page();
  const start = await liftVisit(block);
  await mouse.move(start.x, start.y + distanceY, { steps: 8 });
  await mouse.up();
}

/** Swipes horizontally by `distance`, from `start`. */
export async function swipeHorizontally(page: Page, start: Point, distance: number): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 4 });
  await page.mouse.up();
}
