import type { ProductUnits, UnitCounts } from '../../../../../core/contracts/returns';
import type { Day, DayRange } from '../../../../../core/days';
import type { MarketplaceId } from '../../../../../core/marketplaces';
import { UnreadableReportError } from './reportText';

// Together these keep a response under the 32 MB that Cloud Functions allows.
const MAX_SUM_COUNT = 500_000;
const MAX_TITLE_COUNT = 5000;
const MAX_TITLE_LENGTH = 200;

type UnitRow = {
  marketplaceId: MarketplaceId;
  day: Day;
  asin: string;
  unitCount: number;
  title: string;
  fingerprint?: string;
};

type DaySums = { marketplaceId: MarketplaceId; day: Day; byAsin: Map<string, ProductUnits> };

/** Sums units by marketplace, day and product, so that memory does not grow with the row count. */
export class UnitCounter {
  private readonly range: DayRange;
  private readonly sumsByDay = new Map<string, DaySums>();
  private readonly titlesByAsin = new Map<string, string>();
  private sumCount = 0;

  constructor(range: DayRange) {
    this.range = range;
  }

  /** Ignores a row dated outside the range, since it belongs to another report. */
  addRow({ marketplaceId, day, asin, unitCount, title, fingerprint }: UnitRow): void {
    if (day < this.range.start || day > this.range.end || unitCount === 0) return;

    const key = `${marketplaceId}:${day}`;
    const sums: DaySums = this.sumsByDay.get(key) ?? { marketplaceId, day, byAsin: new Map() };
    this.sumsByDay.set(key, sums);

    const product = sums.byAsin.get(asin);
    if (product) {
      product[1] += unitCount;
      return;
    }
    this.sumCount += 1;
    if (this.sumCount > MAX_SUM_COUNT) throw new UnreadableReportError({ cause: 'too_large' });
    sums.byAsin.set(asin, fingerprint ? [asin, unitCount, fingerprint] : [asin, unitCount]);
    if (title && !this.titlesByAsin.has(asin) && this.titlesByAsin.size < MAX_TITLE_COUNT) {
      this.titlesByAsin.set(asin, title.slice(0, MAX_TITLE_LENGTH));
    }
  }

  getCounts(): UnitCounts {
    const days = [...this.sumsByDay.values()].map(({ marketplaceId, day, byAsin }) => ({
      marketplaceId,
      day,
      products: [...byAsin.values()],
    }));
    return { days, titles: [...this.titlesByAsin] };
  }
}
