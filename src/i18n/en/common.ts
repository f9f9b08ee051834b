import type { ErrorCode } from '../../../core/errors';
import type { CountryCode } from '../../../core/marketplaces';

export const common = {
  appName: 'Soldbell',
  pro: 'Pro',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  retry: 'Try again',
  loading: 'Loading',
  unknownFigure: 'not known',
  labeledFigure: '{{label}}: {{value}}',
  listPair: '{{first}} and {{last}}',
  channelWithStore: '{{country}} ({{storeName}})',
  numberErrors: {
    empty: 'Enter a number.',
    notANumber: 'Use digits only, with a point or comma before any decimals.',
    ambiguous:
      'That could mean thousands or decimals. Write it without the separator, such as 1500, or with two decimals, such as 1.50.',
    tooManyDecimals: 'That has too many decimal places.',
    tooLarge: 'That number is too large.',
    notPositive: 'Enter an amount above zero.',
  },
  crashTitle: 'Something went wrong',
  crashMessage: 'Your figures are still on this phone.',
};

export const errors = {
  unauthenticated: 'Soldbell could not confirm this phone. Try again.',
  auth_revoked: 'Soldbell no longer has access to this account. Reconnect it to continue.',
  ads_revoked: 'Soldbell no longer has access to your ads. Reconnect ads to continue.',
  code_invalid: 'The sign-in took too long. Please start it again.',
  subscription_required: 'This needs Soldbell Pro.',
  feature_unavailable: 'This feature is unavailable in this build.',
  invalid_request:
    'Soldbell could not handle that request. Check your phone’s date, and update the app.',
  throttled: 'Amazon is limiting requests. Try again in a minute.',
  amazon_unavailable: 'Amazon is not answering. Try again in a few minutes.',
  amazon_rejected: 'Amazon refused the request. Try again in a few minutes.',
  unexpected_response: 'Amazon’s answer could not be read, so it was left out. Try again later.',
  network: 'No connection. Check your network and try again.',
  storage_full: 'This phone’s storage is full, so nothing new can be saved. Free some space.',
  internal: 'Something went wrong on our side. Try again.',
} satisfies Record<ErrorCode, string>;

export const shell = {
  tabs: { dashboard: 'Dashboard', analytics: 'Analytics', health: 'Health', menu: 'Menu' },
  moreStores: '{{storeName}} +{{count}}',
  refresh: 'Refresh',
  menu: {
    products: { title: 'Product ad spend', subtitle: 'See which products spent the money' },
    campaigns: { title: 'Campaigns', subtitle: 'Enable, pause and change bids in bulk' },
    alerts: { title: 'Alerts', subtitle: 'Sales, ad spend and account health' },
    leaderboard: { title: 'Leaderboard', subtitle: 'Rank yourself under an anonymous handle' },
    settings: { title: 'Settings', subtitle: 'Accounts, privacy and subscription' },
  },
  status: {
    reconnect: 'Sign-in needed',
    offline: 'Offline',
    syncing: 'Updating…',
    delayed: 'Update delayed',
    current: 'Up to date',
  },
};

export const periods = {
  label: 'Period',
  names: {
    today: 'Today',
    yesterday: 'Yesterday',
    last7: 'Last 7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    last90: 'Last 90 days',
    thisYear: 'This year',
    lastYear: 'Last year',
    allTime: 'All time',
    custom: 'Custom',
  },
  customTitle: 'Custom range',
  start: 'Start date',
  end: 'End date',
  available: 'Figures are available from {{start}}.',
  apply: 'Apply',
  rangeErrors: {
    endBeforeStart: 'The end date is before the start date. Choose a later end date.',
    beforeAccountStart: 'Your figures start on {{start}}. Choose that day or a later one.',
    inFuture: 'That date is in the future. Choose {{end}} or an earlier day.',
  },
};

export const countries = {
  US: 'United States',
  CA: 'Canada',
  MX: 'Mexico',
  BR: 'Brazil',
  GB: 'United Kingdom',
  DE: 'Germany',
  FR: 'France',
  IT: 'Italy',
  ES: 'Spain',
  NL: 'Netherlands',
  BE: 'Belgium',
  IE: 'Ireland',
  SE: 'Sweden',
  PL: 'Poland',
  TR: 'Türkiye',
  AE: 'United Arab Emirates',
  SA: 'Saudi Arabia',
  EG: 'Egypt',
  ZA: 'South Africa',
  IN: 'India',
  JP: 'Japan',
  AU: 'Australia',
  SG: 'Singapore',
} satisfies Record<CountryCode, string>;
