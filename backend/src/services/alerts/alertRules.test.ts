import { array, assert, integer, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { HealthSnapshot } from '../../../../core/contracts/health';
import type { SpendCounter } from '../../db/alertRecipients';
import { advanceSpendCounter, hasHealthWorsened } from './alertRules';

const day = '2027-01-07';

/** The spend of each reading that raises an alert, over one day. */
function listAlertedSpends(readings: { spendMinor: number; limitMinor: number }[]): number[] {
  let counter: SpendCounter | undefined;
  return readings.flatMap(({ spendMinor, limitMinor }) => {
    const nextCounter = advanceSpendCounter(
      counter,
      { day, spendMinor, mayIncludeYesterday: false },
      limitMinor,
    );
    counter = nextCounter ?? counter;
    return nextCounter ? spendMinor : [];
  });
}

describe('advanceSpendCounter', () => {
  test.each([
    { spends: [4999, 5000, 9999, 10_000, 15_000], expected: [5000, 10_000] },
    { spends: [5000, 4000, 5000], expected: [5000] },
    { spends: [12_000, 12_000, 15_000], expected: [12_000] },
  ])('with a limit of 5000, $spends alerts at $expected', ({ spends, expected }) => {
    expect(
      listAlertedSpends(spends.map((spendMinor) => ({ spendMinor, limitMinor: 5000 }))),
    ).toEqual(expected);
  });

  test('a raised limit alerts again when it is reached', () => {
    const readings = [
      { spendMinor: 5000, limitMinor: 5000 },
      { spendMinor: 8000, limitMinor: 8000 },
    ];

    expect(listAlertedSpends(readings)).toEqual([5000, 8000]);
  });

  test('no sequence of spends and limits alerts more than twice in a day', () => {
    const reading = record({
      spendMinor: integer({ min: 0, max: 1000 }),
      limitMinor: integer({ min: 1, max: 500 }),
    });

    assert(property(array(reading), (readings) => listAlertedSpends(readings).length <= 2));
  });

  test('a spend that may still be yesterday’s does not alert again after midnight', () => {
    const counter = { day: '2027-01-06', sentCount: 1, lastThresholdMinor: 5000 };

    expect(
      advanceSpendCounter(counter, { day, spendMinor: 6000, mayIncludeYesterday: true }, 5000),
    ).toBeNull();
  });
});

describe('hasHealthWorsened', () => {
  type State = [HealthSnapshot['rating'], HealthSnapshot['status']];
  const createSnapshot = ([rating, status]: State): HealthSnapshot => ({
    marketplaceId: 'ATVPDKIKX0DER',
    rating,
    status,
    takenAtMs: 0,
  });

  test.each<[State, State, boolean]>([
    [[248, 'normal'], [247, 'normal'], true],
    [[248, 'normal'], [248, 'at_risk'], true],
    [[null, 'at_risk'], [null, 'critical'], true],
    [[150, 'at_risk'], [150, 'at_risk'], false],
    [[80, 'critical'], [150, 'at_risk'], false],
    [[248, 'normal'], [null, 'normal'], false],
  ])('from %j to %j is %s', (previous, current, expected) => {
    expect(hasHealthWorsened(createSnapshot(previous), createSnapshot(current))).toBe(expected);
  });
});
