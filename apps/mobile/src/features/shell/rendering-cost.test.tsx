import { randomUUID } from 'node:crypto';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import type { TableName } from '@trade-service/domain';
import { buildItem, TEST_NOW } from '@trade-service/domain/testing';
import { range } from 'es-toolkit/math';
// Installs the gesture and animation mocks, which must precede the gesture library's first import.
import 'expo-router/testing-library';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestDevice, fillFields, pressByText, renderDemoApp } from '../../../test/render-app.tsx';
import { parseJsonText } from '../../database/json-text.ts';
import { openLocalDatabase, type LocalDatabase } from '../../database/local-database.ts';
import { upsertRows } from '../../database/synced-rows.ts';

type HostElement = ReturnType<typeof screen.getByText>;

let database: LocalDatabase;
let largestResultRowCount: number;

// The phone goes offline, so that the rows which a test writes into its database stay as they are.
beforeEach(async () => {
  const device = createTestDevice();
  const { openDatabase, fileStorage } = device.services;
  device.services.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    database = await openLocalDatabase(connection);
    return {
      async query<Row>(...statement: Parameters<typeof connection.query>) {
        const rows = await connection.query<Row>(...statement);
        largestResultRowCount = Math.max(largestResultRowCount, rows.length);
        return rows;
      },
    };
  };
  device.services.fileStorage = { ...fileStorage, getUri: (path) => Promise.resolve(`memory://${path}`) };
  await renderDemoApp(device);
  await act(() => device.setOnline(false));
  largestResultRowCount = 0;
});

function writeRows(table: TableName, rows: { id: string }[]): Promise<void> {
  return database.write((transaction) => upsertRows(transaction, table, rows));
}

/** Returns a function that lists which of `texts` have rendered since. Each render gives a text a new style array. */
function trackRenders(texts: HostElement[]): () => string[] {
  const styles = texts.map(({ props }): unknown => props.style);
  return () =>
    texts.filter(({ props }, index) => props.style !== styles[index]).map(({ props }) => String(props.children));
}

async function openQuoteOf100Lines(): Promise<void> {
  const items = range(100).map((index) => buildItem({ description: `Line ${index + 1}` }));
  const drafts = await database.reader.selectFrom('quotes').select('data').where('status', '=', 'draft').execute();
  await writeRows(
    'quotes',
    drafts.map(({ data }) => ({ ...parseJsonText(data), items })),
  );
  await pressByText('Send quote to Sam O’Brien');
  await screen.findByText('Line 100');
}

test('a keystroke in the title of a 100-line quote renders no line', async () => {
  await openQuoteOf100Lines();
  const listRendered = trackRenders(screen.getAllByText(/^Line \d+$/));

  await fillFields({ Title: 'B' });

  expect(screen.getByDisplayValue('B')).toBeOnTheScreen();
  expect(listRendered()).toEqual([]);
});

test('editing one of 100 lines renders that line and the totals', async () => {
  await openQuoteOf100Lines();
  const listRendered = trackRenders(screen.getAllByText(/^Line \d+$/));

  await pressByText('Line 50');
  await fillFields({ Quantity: '2' });
  await pressByText('Save item');

  expect(await screen.findByLabelText('Total $11,110.00')).toBeOnTheScreen();
  expect(listRendered()).toEqual(['Line 50']);
});

test('dragging a visit renders neither the grid nor the preview', async () => {
  await pressByText('Calendar');
  await screen.findByLabelText(/^Backflow test, /);
  const gesture = createGestureController('drag Backflow test');
  await act(() => {
    gesture.begin();
    gesture.activate({ absoluteX: 200, absoluteY: 400, y: 10 });
  });
  await screen.findByTestId('drag-banner');
  const listRendered = trackRenders(within(screen.getByTestId('drag-surface')).getAllByText(/./));

  for (const distance of range(10, 200, 10)) {
    await act(() => gesture.update({ absoluteX: 200, absoluteY: 400 + distance }));
  }

  expect(listRendered()).toEqual([]);
});

test('a list of 500 clients reads one page, and renders only the rows near the screen', async () => {
  const { data } = await database.reader.selectFrom('clients').select('data').executeTakeFirstOrThrow();
  await writeRows(
    'clients',
    range(500).map((index) => ({
      ...parseJsonText(data),
      id: randomUUID(),
      name: `Aaron ${index}`,
      isArchived: false,
    })),
  );

  await pressByText('Clients');

  expect((await screen.findAllByText(/^Aaron \d+$/)).length).toBeLessThan(30);
  expect(largestResultRowCount).toBe(40);
});

test("a job's 60 photos show as a few thumbnails, each decoded at the size of its tile", async () => {
  const jobs = await database.reader
    .selectFrom('jobs')
    .select('id')
    .where('searchText', '=', 'backflow test')
    .execute();
  const buildPhoto = (jobId: string) => ({ id: randomUUID(), jobId, fileId: randomUUID(), createdAt: TEST_NOW });
  await writeRows(
    'jobPhotos',
    jobs.flatMap(({ id }) => range(60).map(() => buildPhoto(id))),
  );

  await pressByText('Work', 'Jobs', 'Backflow test');

  const listImages = (): HostElement[] => screen.container.queryAll(({ props }) => 'allowDownscaling' in props);
  await waitFor(() =>
    expect(listImages().map(({ props }): unknown => props.allowDownscaling)).toEqual(Array(7).fill(true)),
  );
});
