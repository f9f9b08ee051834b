import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMarketplaceByCountry } from '../../../../../core/marketplaces';
import { createReportFile, formatFlatFile } from '../../../../../test/support/reportFiles';
import { readFbaReturns } from './returnsReports';

const GB = findMarketplaceByCountry('GB');
const DECEMBER = { start: '2026-12-01', end: '2026-12-31' };
const HEADER = ['return-date', 'product-name', 'asin', 'quantity'];
const TIME = '2026-12-03T09:15:00+00:00';

const readBody = (body, contentType?) =>
  readFbaReturns(createReportFile(body, contentType), GB, DECEMBER);

const rowsArbitrary = fc.array(
  fc.tuple(
    fc.integer({ min: 10, max: 12 }).map((day) => `2026-12-${day}T09:15:00+00:00`),
    fc.constantFrom('Mug', '"Big pan', '12" pan', 'a,b;c', '竹の箸', '\\', ''),
    fc.constantFrom('B000000001', 'B000000002', '0306406152'),
    fc.integer({ min: 1, max: 999 }),
  ),
);

const layoutArbitrary = fc.record({
  // Index 4 is an added column.
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  prefix: fc.constantFrom('', '\uFEFF', '\r\n', 'Returns report\nASIN\tAll\n\n'),
  lineBreak: fc.constantFrom('\n', '\r\n', '\r', '\r\n\r\n', '\n\t\t\n'),
  hasFinalLineBreak: fc.boolean(),
  restyleName: fc.constantFrom(
    (name) => name,
    (name) => ` ${name.toUpperCase()} `,
    (name) => `"${name.replace('-', ' ')}"`,
  ),
  chunkSize: fc.integer({ min: 1, max: 50 }),
});

test('the counts add up to the quantities in the file', async () => {
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, async (rows) => {
      const { days } = await readBody(formatFlatFile([HEADER, ...rows]));

      const counts = days.flatMap(({ products }) => products.map(([, unitCount]) => unitCount));
      const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
      expect(sumValues(counts)).toBe(sumValues(rows.map((row) => row[3])));
    }),
  );
});

test('any layout and chunking of a file gives the result of the clean file', async () => {
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, layoutArbitrary, async (rows, layout) => {
      const { columnOrder, prefix, lineBreak, hasFinalLineBreak, restyleName, chunkSize } = layout;
      const lines = [HEADER.map(restyleName), ...rows].map((fields) =>
        columnOrder.map((index) => fields[index] ?? 'added').join('\t'),
      );
      const bytes = Buffer.from(
        prefix + lines.join(lineBreak) + (hasFinalLineBreak ? lineBreak : ''),
      );
      const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
        bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
      );

      const file = { stream: Readable.from(chunks), contentType: 'text/plain; charset=utf8' };

      const expected = await readBody(formatFlatFile([HEADER, ...rows]));
      expect(await readFbaReturns(file, GB, DECEMBER)).toEqual(expected);
    }),
  );
});

test('arbitrary bytes are refused with a cause, and never read as no returns', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), async (bytes) => {
      await expect(readBody(bytes)).rejects.toHaveProperty('failure.cause');
    }),
  );
});

test('a quote that never closes joins no rows', async () => {
  const rows = [
    [TIME, '"Big pan', 'B000000001', 1],
    [TIME, 'Lid', 'B000000002', 2],
  ];

  const { titles } = await readBody(formatFlatFile([HEADER, ...rows]));

  expect(Object.fromEntries(titles)).toEqual({ B000000001: '"Big pan', B000000002: 'Lid' });
});

test.each([
  ['Windows-31J', '\x83\x79\x83\x93', 'ペン'],
  ['Cp1252', '\x80\xF1', '€ñ'],
])('a title is decoded with charset=%s', async (charset, titleBytes, expectedTitle) => {
  const body = Buffer.from(formatFlatFile([HEADER, [TIME, titleBytes, 'B1', 1]]), 'latin1');

  const { titles } = await readBody(body, `text/plain;charset=${charset}`);

  expect(titles).toEqual([['B1', expectedTitle]]);
});

test('a bad header is refused with its cause while the file is still streaming', async () => {
  const stream = Readable.from(Array(10_000).fill(Buffer.from('other\tcolumns\n')));

  await expect(readFbaReturns({ stream, contentType: null }, GB, DECEMBER)).rejects.toMatchObject({
    failure: { cause: 'missing_column' },
  });
});

test('a stream that fails after a whole row is not a short report', async () => {
  async function* generateChunks() {
    yield Buffer.from(formatFlatFile([HEADER, [TIME, 'Mug', 'B1', 2], []]));
    throw new Error('connection lost');
  }
  const file = { stream: Readable.from(generateChunks()), contentType: null };

  await expect(readFbaReturns(file, GB, DECEMBER)).rejects.toThrow('connection lost');
});

test('a header without rows is an empty report', async () => {
  expect(await readBody(formatFlatFile([HEADER]))).toEqual({ days: [], titles: [] });
});

test('an unknown charset is refused', async () => {
  await expect(readBody('', 'text/plain;charset=nonsense')).rejects.toMatchObject({
    failure: { cause: 'unknown_charset' },
  });
});

test.each([
  ['no bytes', [], { cause: 'empty_file' }],
  ['a refused range', [['Date range exceeded. Up to 30 days']], { cause: 'range_exceeded' }],
  [
    'a translated header',
    [HEADER.with(3, '数量'), [TIME, 'Mug', 'B1', 2]],
    { cause: 'missing_column', columnName: 'quantity' },
  ],
  [
    'a title above a header that lacks a column',
    [['Returns report'], HEADER.slice(0, 3), [TIME, 'Mug', 'B1']],
    { cause: 'missing_column', columnName: 'quantity' },
  ],
  [
    'a truncated last row',
    [HEADER, [TIME, 'Mug', 'B1', 2], [], [TIME, 'Mu']],
    { cause: 'invalid_value', columnName: 'asin', lineNumber: 4 },
  ],
  [
    'an ambiguous date',
    [HEADER, ['03/12/2026', 'Mug', 'B1', 2]],
    { cause: 'invalid_value', columnName: 'return-date', lineNumber: 2 },
  ],
  [
    'a negative quantity',
    [HEADER, [TIME, 'Mug', 'B1', -1]],
    { cause: 'invalid_value', columnName: 'quantity', lineNumber: 2 },
  ],
  ['a line of 2 MB', [['x'.repeat(2_000_000)]], { cause: 'corrupt_file' }],
])('a file with %s is refused with its cause', async (_name, rows, failure) => {
  await expect(readBody(formatFlatFile(rows))).rejects.toMatchObject({ failure });
});
