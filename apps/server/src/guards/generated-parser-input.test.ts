import {
  abnSchema,
  DomainError,
  emailSchema,
  expandRecurrence,
  parseMoney,
  parseQuantity,
  parseReading,
  parseReceiptText,
  phoneSchema,
  readContactDetails,
  rruleSchema,
  textSchema,
} from '@trade-service/domain';
import { TEST_NOW } from '@trade-service/domain/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildImage } from '../../../../dev/testing/build-image.ts';
import { textArbitrary } from '../../../../dev/testing/generated-input/schema-arbitrary.ts';
import { parseClientCsv } from '../features/clients/parse-client-csv.ts';
import { createImageNormalizer } from '../features/files/normalize-image.ts';
import { parseDomainName } from '../features/website/domains/domain-name.ts';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };

/** Generates text that mixes a format's own `tokens` with arbitrary text. */
function buildTokenText(tokens: string[]): fc.Arbitrary<string> {
  const part = fc.oneof({ arbitrary: fc.constantFrom(...tokens), weight: 8 }, textArbitrary);
  return fc.array(part, { maxLength: 12 }).map((parts) => parts.join(''));
}

const numberText = buildTokenText(['0', '4', '61', '999', '1000000', '.', ',', ' ', '-', '+', '$', 'e', '(', '@']);

test.for([
  { name: 'parseMoney', parse: parseMoney },
  { name: 'parseQuantity', parse: parseQuantity },
  { name: 'parseReading', parse: parseReading },
])('$name returns null or a finite number', async ({ parse }) => {
  await fc.assert(
    fc.property(numberText, (text) => void expect(Number.isFinite(parse(text) ?? 0)).toBe(true)),
    RUN_OPTIONS,
  );
});

test.for(Object.entries({ abnSchema, emailSchema, phoneSchema, textSchema }))(
  '%s gives only text that PostgreSQL can store',
  async ([, schema]) => {
    await fc.assert(
      fc.property(
        numberText,
        (text) => void expect(schema.safeParse(text).data ?? '').not.toMatch(/[\0\ud800-\udfff]/u),
      ),
      RUN_OPTIONS,
    );
  },
);

test('readContactDetails takes any text', async () => {
  const texts = fc.array(numberText, { maxLength: 3 });
  await fc.assert(
    fc.property(texts, texts, (phones, emails) => void expect(() => readContactDetails(phones, emails)).not.toThrow()),
    RUN_OPTIONS,
  );
});

test('parseReceiptText gives whole cents or none', async () => {
  const line = buildTokenText([
    'TOTAL',
    'GST',
    'CHANGE',
    ' ',
    '$',
    '-',
    '12.50',
    '9999999999.99',
    '31/02/27',
    '1 Jan ',
    '2027',
  ]);
  await fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { amountCents = 0, gstCents = 0 } = parseReceiptText(lines);
      expect([amountCents, gstCents].every(Number.isSafeInteger)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

test('every rule that rruleSchema accepts can be expanded', async () => {
  const frequency = fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY', 'HOURLY');
  const parts = buildTokenText([
    ';INTERVAL=',
    ';INTERVAL=99',
    ';COUNT=1',
    ';BYDAY=MO',
    ';BYDAY=-1FR',
    ',SU',
    ';UNTIL=20000101',
    '0',
    '2',
  ]);
  const rrules = fc.tuple(frequency, parts).map((texts) => `FREQ=${texts.join('')}`);
  const recurrence = { startAt: TEST_NOW, timezone: 'Australia/Sydney', lastDate: '2027-03-01' };
  await fc.assert(
    fc.property(rrules, (rrule) => {
      if (rruleSchema.safeParse(rrule).success) expect(() => expandRecurrence({ ...recurrence, rrule })).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

test('parseDomainName returns an ASCII name, or refuses the text', async () => {
  await fc.assert(
    fc.property(
      buildTokenText(['https://', 'www.', 'example', '.com.au', '.', '-', 'xn--', 'é', '/', ':80']),
      (text) => {
        try {
          expect(parseDomainName(text).hostname).toMatch(/^[a-z\d.-]+$/);
        } catch (error) {
          if (!(error instanceof DomainError)) throw error;
        }
      },
    ),
    RUN_OPTIONS,
  );
});

test('parseClientCsv takes any bytes', async () => {
  const row = buildTokenText(['Name', 'Phone', 'Email', 'Jo', '0491570156', 'a@example.com', ',', ';', '"', '\t', '=']);
  const table = fc.array(row).map((rows) => Buffer.from(['Name,Phone,Email', ...rows].join('\n')));
  await fc.assert(
    fc.property(
      fc.oneof(
        table,
        row.map((text) => Buffer.from(text)),
        fc.uint8Array(),
      ),
      (bytes) => {
        expect(() => parseClientCsv(bytes)).not.toThrow();
      },
    ),
    RUN_OPTIONS,
  );
});

test.for(['jpeg', 'png', 'webp'] as const)('a %s with a corrupted byte is decoded or refused', async (format) => {
  const normalizeImage = createImageNormalizer();
  const image = await buildImage(16, 16).toFormat(format).toBuffer();
  await fc.assert(
    fc.property(fc.nat(image.length - 1), fc.nat(255), async (index, byte) => {
      const outcome = await normalizeImage(Buffer.from(image.with(index, byte))).catch((error: unknown) => error);
      expect(outcome instanceof Buffer || outcome instanceof DomainError).toBe(true);
    }),
    { ...RUN_OPTIONS, numRuns: 40 },
  );
});
