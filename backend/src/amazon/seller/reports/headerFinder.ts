import { UnreadableReportError } from './reportText';

const MAX_TITLE_LINE_COUNT = 20;

/** Column names as Amazon's English reports spell them. No other column is ever read. */
export type Columns<Name extends string> = {
  required: readonly Name[];
  optional: readonly Name[];
};

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** The header is the first line that names every required column. Earlier lines are titles. */
export class HeaderFinder<Name extends string> {
  private readonly columns: Columns<Name>;
  private readonly missingNamesByLine: Name[][] = [];

  constructor(columns: Columns<Name>) {
    this.columns = columns;
  }

  /** Returns each column's index if `fields` is the header. */
  matchLine(fields: string[]): Map<Name, number> | undefined {
    const { required, optional } = this.columns;
    const names = fields.map(normalizeColumnName);
    if (names[0]?.startsWith(normalizeColumnName('Date range exceeded'))) {
      throw new UnreadableReportError({ cause: 'range_exceeded' });
    }
    const findIndex = (name: Name) => names.indexOf(normalizeColumnName(name));
    const missingNames = required.filter((name) => findIndex(name) === -1);
    if (missingNames.length === 0) {
      return new Map([...required, ...optional].map((name) => [name, findIndex(name)]));
    }
    this.missingNamesByLine.push(missingNames);
    if (this.missingNamesByLine.length > MAX_TITLE_LINE_COUNT) throw this.createError();
    return undefined;
  }

  /** Names a column that the line most like a header lacks. */
  createError(): UnreadableReportError {
    this.missingNamesByLine.sort((first, second) => first.length - second.length);
    const columnName = this.missingNamesByLine[0]?.[0];
    return new UnreadableReportError(
      columnName ? { cause: 'missing_column', columnName } : { cause: 'empty_file' },
    );
  }
}
