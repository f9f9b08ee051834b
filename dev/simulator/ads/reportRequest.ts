import { DateTime } from 'luxon';
import { z } from 'zod';
import { createAdsApiError } from './authorization';

const TIME_FIELDS = ['date.value', 'month.value', 'year.value'];
const METRIC_FIELDS = [
  'metric.totalCost',
  'metric.sales',
  'metric.purchases',
  'metric.clicks',
  'metric.impressions',
];
const COMPANION_FIELDS: Record<string, string> = {
  'campaign.country': 'campaign.id',
  'campaign.name': 'campaign.id',
  'advertisedProduct.id': 'advertisedProductMarketplace.value',
  'metric.totalCost': 'budgetCurrency.value',
  'metric.sales': 'budgetCurrency.value',
};
const KNOWN_FIELDS = [
  ...TIME_FIELDS,
  ...METRIC_FIELDS,
  ...Object.entries(COMPANION_FIELDS).flat(),
  'adProduct.value',
];

const filterSchema = z.object({
  on: z.object({
    field: z.literal('adProduct.value'),
    comparisonOperator: z.literal('IN'),
    not: z.boolean(),
    values: z.array(z.string().regex(/^[A-Z_]+$/)).min(1),
  }),
});

const reportDefinitionSchema = z.object({
  format: z.literal('GZIP_JSON'),
  periods: z.tuple([
    z.object({ datePeriod: z.object({ startDate: z.iso.date(), endDate: z.iso.date() }) }),
  ]),
  query: z.object({ fields: z.array(z.string()), filter: filterSchema.optional() }),
});
export type ReportDefinition = z.output<typeof reportDefinitionSchema>;

export const createRequestSchema = z.object({
  accessRequestedAccounts: z.tuple([z.object({ advertiserAccountId: z.string() })]),
  reports: z.tuple([reportDefinitionSchema]),
});

function refuseIf(isInvalid: boolean, code: string, message: string): void {
  if (isInvalid) throw createAdsApiError(400, code, message);
}

function validateFields(fields: string[]): void {
  for (const field of fields) {
    refuseIf(!KNOWN_FIELDS.includes(field), '400005', `Unknown field ${field}`);
    const companion = COMPANION_FIELDS[field] ?? field;
    refuseIf(!fields.includes(companion), '400006', `${field} requires ${companion}`);
  }
  const lacksAll = (candidates: string[]) => !candidates.some((field) => fields.includes(field));
  refuseIf(new Set(fields).size < fields.length, '400011', 'A field is repeated');
  refuseIf(lacksAll(METRIC_FIELDS), '400014', 'A metric is required');
  refuseIf(lacksAll(['campaign.id']), '400015', 'A level-of-detail field is required');
  refuseIf(lacksAll(TIME_FIELDS), '400016', 'A time field is required');
}

/** `today` is the advertiser account's latest local day. */
export function validateReportDefinition(
  { periods, query }: ReportDefinition,
  today: string,
): void {
  validateFields(query.fields);
  const parseDay = (day: string) => DateTime.fromISO(day, { zone: 'utc' });
  const start = parseDay(periods[0].datePeriod.startDate);
  const end = parseDay(periods[0].datePeriod.endDate);
  const { history, maxLength } = query.fields.includes('date.value')
    ? { history: { months: 24 }, maxLength: { days: 120 } }
    : { history: { years: 6 }, maxLength: { months: 25 } };

  refuseIf(start > end, '400007', 'startDate is after endDate');
  refuseIf(end > parseDay(today), '400009', 'The period is in the future');
  refuseIf(start < parseDay(today).minus(history), '400025', 'startDate is too old');
  refuseIf(end >= start.plus(maxLength), 'BAD_REQUEST', 'The period is too long');
}
