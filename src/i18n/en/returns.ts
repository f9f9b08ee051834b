import type { ReportFailure } from '../../../core/contracts/reportFailure';

export const returns = {
  rate: 'Return rate',
  unitsReturned: 'Units returned',
  unitsSold: 'Units sold',
  returned: 'Returned',
  sold: 'Sold',
  products: 'Most returned first',
  asOf: 'From Amazon’s reports of {{time}}.',
  explanation: 'A return counts on its own day, not its order’s, so a rate can pass 100%.',
  widened: 'Older returns are kept by month, so this range was widened to whole months.',
  partial: 'Only these days of the period are imported so far.',
  partialAccount: '{{names}}: only {{dates}} so far.',
  missing: 'Not included yet: {{names}}.',
  noFbaReport:
    'Amazon made no FBA returns report. That is normal if you ship every order yourself. If you use FBA, these rates are too low until the next report, in about four hours.',
  importing: 'Importing, newest first: {{doneCount}} of {{totalCount}} reports',
  waitingTitle: 'Waiting for Amazon’s reports',
  waitingMessage: 'They can take a few minutes. You can leave and come back.',
  offlineTitle: 'Not saved on this phone yet',
  offlineMessage: 'This period loads when you are back online.',
  unavailableTitle: 'No return figures for this period yet',
  unavailableMessage:
    'Amazon updates returns every four hours. Check back later, or choose another period.',
  emptyTitle: 'No sales or returns in this period',
  emptyMessage: 'Choose a longer period to see return rates.',
  reportNames: {
    orders: 'orders report',
    fbaReturns: 'FBA returns report',
    merchantReturns: 'seller-fulfilled returns report',
    health: 'performance report',
  },
  failure: '{{reason}} Any earlier figures are kept, and Soldbell will ask again.',
  failures: {
    amazon_rejected: 'Amazon refused the request for the {{report}}.',
    amazon_unavailable: 'Amazon is not answering requests for the {{report}}.',
    deadline_exceeded: 'Amazon did not finish the {{report}}.',
    fatal: 'Amazon could not make the {{report}}.',
    cancelled: 'Amazon has no newer {{report}} yet.',
    range_exceeded: 'Amazon refused the date range of the {{report}}.',
    too_large: 'The {{report}} is too large to read: the limit is {{maxMegabytes}} MB.',
    corrupt_file: 'The {{report}} could not be read: the file is damaged or cut short.',
    empty_file: 'The {{report}} could not be read: the file is empty.',
    unknown_charset: 'The {{report}} could not be read: its character set is unknown.',
    missing_column:
      'The {{report}} could not be read: it has no “{{columnName}}” column. If your report language in Seller Central is not English, change it to English.',
    invalid_value:
      'The {{report}} could not be read: line {{lineNumber}} has an unreadable value in the “{{columnName}}” column.',
  } satisfies Record<ReportFailure['cause'], string>,
};
