import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createPdfThread, type RenderCall } from './pdf-thread.ts';

const pdfThread = createPdfThread();
afterAll(() => pdfThread.stop());

function buildCall(functionSource: string, ...parameters: unknown[]): RenderCall {
  const moduleSource = `export const render = ${functionSource}`;
  return { moduleUrl: `data:text/javascript,${encodeURIComponent(moduleSource)}`, exportName: 'render', parameters };
}

const emptyCall = buildCall('() => Buffer.alloc(0)');

test('an image reaches the thread as a Buffer', async () => {
  const call = buildCall("({ logo }) => Buffer.from(logo.toString('hex'))", { logo: Buffer.from([1, 255]) });

  expect(String(await pdfThread.render('business', call))).toBe('01ff');
});

test("a business's PDF does not wait for another's backlog", async () => {
  const businessIds = [...range(5).map(() => 'busy'), 'other'];
  const finishedIds: string[] = [];

  await Promise.all(businessIds.map((id) => pdfThread.render(id, emptyCall).then(() => finishedIds.push(id))));

  expect(finishedIds).toEqual(['busy', 'other', 'busy', 'busy', 'busy', 'busy']);
});

test('a crash of the thread fails only the PDF that caused it', async () => {
  const results = await Promise.allSettled([
    pdfThread.render('business', buildCall('() => process.exit(1)')),
    pdfThread.render('business', emptyCall),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
