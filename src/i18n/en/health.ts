import type { HealthStatus } from '../../../core/contracts/health';

export const health = {
  title: 'Account Health Rating',
  statuses: {
    normal: 'Normal',
    at_risk: 'At risk',
    critical: 'Critical',
  } satisfies Record<HealthStatus, string>,
  ratingLabel: 'Rating: {{rating}} of {{maxRating}}',
  noRatingLabel: 'Rating not known',
  outOf: 'of {{maxRating}}',
  up: 'Up {{amount}}',
  down: 'Down {{amount}}',
  asOf: 'As of {{time}}, {{age}}',
  ages: {
    now: 'just now',
    minutes_one: '{{count}} minute ago',
    minutes_other: '{{count}} minutes ago',
    hours_one: '{{count}} hour ago',
    hours_other: '{{count}} hours ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
  },
  waiting: 'Waiting for Amazon’s report. It can take a few minutes.',
  notReported: 'Not reported yet.',
  refreshing: 'Amazon is preparing a newer report. These are the last ratings it sent.',
  advice: 'Open Account Health in Seller Central to see what needs fixing.',
  explanation:
    'Amazon rates each marketplace from 0 to 1,000, and expects 200 or more. Soldbell asks for the rating at most every four hours.',
  openHistory: 'Opens the history',
  historyTitle: 'Health history',
  snapshots: 'Snapshots, newest first',
  span: '{{start}} – {{end}}',
  historyNote:
    'This phone keeps the snapshots it has received. Unchanged ones in a row are shown together.',
  emptyHistoryTitle: 'No snapshots yet',
  emptyHistoryMessage:
    'The history starts with Amazon’s first report. Check back in a few minutes.',
};
