import { pipeline } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import type { ReportFile } from '../../reportDownload';
import { HeaderFinder, type Columns } from './headerFinder';
import { UnreadableReportError, createReportDecoder } from './reportText';

const PARSER_OPTIONS: Options = {
  delimiter: '\t',
  record_delimiter: ['\r\n', '\n', '\r'],
  // Amazon does not escape quotes, so a title can open one and never close it.
  quote: false,
  relax_column_count: true,
  max_record_size: 1_000_000,
};

export class FlatRow<Name extends string> {
  private readonly fields: string[];
  private readonly columnIndexes: Map<Name, number>;
  private readonly lineNumber: number;

  constructor(fields: string[], columnIndexes: Map<Name, number>, lineNumber: number) {
    this.fields = fields;
    this.columnIndexes = columnIndexes;
    this.lineNumber = lineNumber;
  }

  /** Free text, such as a title. Empty if the file lacks the column. */
  getText(columnName: Name): string {
    return this.fields[this.columnIndexes.get(columnName) ?? -1]?.trim() ?? '';
  }

  /** An id, status, date or number, in upper case and without stray quotes. */
  getCode(columnName: Name): string {
    return this.getText(columnName).replaceAll('"', '').trim().toUpperCase();
  }

  /** Fails the whole file when `parseCode` returns null, since skipping the row would miscount. */
  parseValue<Value>(columnName: Name, parseCode: (code: string) => Value | null): Value {
    const value = parseCode(this.getCode(columnName));
    if (value !== null) return value;
    const { lineNumber } = this;
    throw new UnreadableReportError({ cause: 'invalid_value', columnName, lineNumber });
  }
}

/** Streams a tab-separated report, and calls `onRow` for each non-blank line after the header. */
export async function readFlatFile<Name extends string>(
  file: ReportFile,
  columns: Columns<Name>,
  onRow: (row: FlatRow<Name>) => void,
): Promise<void> {
  const headerFinder = new HeaderFinder(columns);
  let columnIndexes: Map<Name, number> | undefined;
  let lineNumber = 0;

  function readLine(fields: string[]): void {
    lineNumber += 1;
    if (fields.every((field) => field.trim() === '')) return;
    if (columnIndexes) onRow(new FlatRow(fields, columnIndexes, lineNumber));
    else columnIndexes = headerFinder.matchLine(fields);
  }

  // `pipeline` destroys its last stream with any error, which the loop below then throws.
  const lines = pipeline(file.stream, createReportDecoder(file), parse(PARSER_OPTIONS), () => {});
  try {
    for await (const fields of lines) readLine(fields);
  } catch (error) {
    throw error instanceof CsvError ? new UnreadableReportError({ cause: 'corrupt_file' }) : error;
  }
  if (!columnIndexes) throw headerFinder.createError();
}
