export const campaigns = {
  title: 'Campaigns',
  search: 'Search campaigns',
  searchPlaceholder: 'Any part of the name',
  searchHidden: 'Search is off while privacy mode hides campaign names.',
  scopes: { label: 'Filter', all: 'All', unfinished: 'Unfinished' },
  selectAll: 'Select all',
  campaignCount_one: '{{formattedCount}} campaign',
  campaignCount_other: '{{formattedCount}} campaigns',
  selectedCount: '{{formattedCount}} selected',
  clearSelection: 'Clear selection',
  subtitle: '{{channel}} · {{adProduct}}',
  range: '{{min}} – {{max}}',
  dailyBudget: 'Daily budget',
  totalBudget: 'Total budget',
  defaultBid: 'Default bid',
  defaultViewBid: 'Bid per 1,000 views',
  noDefaultBid: 'Set per target',
  states: { enabled: 'Enabled', paused: 'Paused', archived: 'Archived' },
  adProducts: {
    SPONSORED_PRODUCTS: 'Sponsored Products',
    SPONSORED_BRANDS: 'Sponsored Brands',
    SPONSORED_DISPLAY: 'Sponsored Display',
  },
  lockReasons: {
    archived: 'Amazon allows no changes to an archived campaign.',
    viewOnly: 'View only: your ads login may not edit this marketplace.',
  },
  locked: {
    title: 'Campaigns needs Soldbell Pro',
    message: 'Subscribe to enable, pause and change bids in bulk.',
  },
  emptyStates: {
    loading: { title: 'Loading campaigns', message: 'A large account can take a minute.' },
    notConnected: {
      title: 'Ads are not connected',
      message: 'Your campaigns appear here once you connect your advertising account.',
    },
    failed: {
      title: 'Campaigns could not be loaded',
      message: 'Once they have loaded, they stay readable without a connection.',
    },
    noCampaigns: {
      title: 'No campaigns yet',
      message: 'Create one in Amazon’s advertising console, then refresh.',
    },
    noMatches: { title: 'No campaign matches', message: 'Try other words or another marketplace.' },
  },
  actions: { enabled: 'Enable', paused: 'Pause', setBid: 'Set bid', scaleBid: 'Change bid by %' },
  offline: 'You are offline. Changes need a connection and are never sent later.',
  tooManyCampaigns: 'One change can cover {{limit}} campaigns. Select fewer.',
  tooManyBids:
    'This covers {{formattedCount}} bids, and one change can cover {{limit}}. Select fewer campaigns.',
  form: {
    direction: 'Direction',
    directions: { increase: 'Increase', decrease: 'Decrease' },
    percentLabels: { increase: 'Increase by (%)', decrease: 'Decrease by (%)' },
    percentHint:
      'Changes the default, keyword and target bids of {{campaigns}}. You see the new values before anything is sent.',
    amountLabel: 'New bid per click ({{currency}})',
    amountHint:
      'Gives the default, keyword and target bids of {{campaigns}} one value. You see what changes before anything is sent.',
    limits: 'Amazon allows {{min}} to {{max}}.',
    mixedCurrencies:
      'These campaigns use different currencies ({{currencies}}), so one amount cannot fit them all. Select campaigns in one currency, or use “Change bid by %”.',
    review: 'Review changes',
    errors: {
      zeroPercent: 'Enter a percentage other than zero.',
      percentOutOfRange: 'Enter a change between −{{maxDecrease}}% and +{{maxIncrease}}%.',
      bidOutOfRange: 'Enter a bid between Amazon’s minimum of {{min}} and maximum of {{max}}.',
    },
  },
  review: {
    title: 'Review changes',
    reading: 'Reading current bids: {{doneCount}} of {{campaigns}}',
    headlines: {
      enabled: 'Enable {{campaigns}}',
      paused: 'Pause {{campaigns}}',
      setBid: 'Set bids to {{value}} in {{campaigns}}',
      increase: 'Increase bids by {{value}} in {{campaigns}}',
      decrease: 'Decrease bids by {{value}} in {{campaigns}}',
    },
    stateNotes: {
      enabled: 'An enabled campaign can start spending at once.',
      paused: 'A paused campaign shows no ads until you enable it again.',
    },
    targetCount_zero:
      'No keyword or target bids change. Those without their own bid follow the default.',
    targetCount_one: '{{formattedCount}} keyword or target bid changes too.',
    targetCount_other: '{{formattedCount}} keyword and target bids change too.',
    replacesTuning: 'This replaces the bids you set for single keywords and targets.',
    resumed:
      'This finishes your earlier change. Bids that already have the new value are not changed again.',
    state: 'State',
    targetBids_one: '{{formattedCount}} keyword or target',
    targetBids_other: '{{formattedCount}} keywords and targets',
    transition: '{{label}}: from {{oldValue}} to {{newValue}}',
    nothingToChange: 'Nothing can be changed',
    excluded: 'Left unchanged ({{formattedCount}})',
    included: 'New values',
    showMore: 'Show more ({{formattedCount}} left)',
    exclusions: {
      noBids: 'It has no bids to change.',
      unchanged: 'Its bids would stay the same.',
      notPerClick: 'It pays per 1,000 views, so a bid per click does not apply.',
      belowMinimum: 'A bid would fall to {{bid}}, below Amazon’s minimum of {{limit}}.',
      aboveMaximum: 'A bid would rise to {{bid}}, above Amazon’s maximum of {{limit}}.',
      aboveBudget: 'A bid of {{bid}} would be above its budget of {{limit}}.',
    },
    confirm: 'Confirm changes',
    edit: 'Edit value',
  },
  progress: {
    states: 'Sending to Amazon: {{doneCount}} of {{totalCount}} campaigns',
    bids: 'Sending to Amazon: {{doneCount}} of {{totalCount}} bids',
  },
  summary: {
    allChanged: '{{campaigns}} changed.',
    someChanged: '{{successCount}} of {{campaigns}} confirmed.',
  },
  outcome: {
    statuses: {
      sending: 'Sending',
      success: 'Success',
      partial: 'Changed in part',
      unconfirmed: 'Not confirmed',
      failed: 'Failed',
    },
    successes: {
      enabled: 'Campaign enabled.',
      paused: 'Campaign paused.',
      setBid: 'Bids set to {{value}}.',
      increase: 'Bids increased by {{value}}.',
      decrease: 'Bids decreased by {{value}}.',
    },
    partial: '{{appliedCount}} of {{totalCount}} bids changed. {{reason}}',
    refusedWithMessage: 'Amazon refused: {{message}}',
    reasons: {
      changed_elsewhere:
        'Someone changed a bid after your review, so Soldbell did not overwrite it or send the rest.',
      view_only: 'Your ads login may not edit this marketplace.',
      refused: 'Amazon refused the change.',
      not_applied: 'Amazon accepted the change but did not apply the new value.',
      unconfirmed:
        'No confirmation came back, so the change may have gone through. Trying again never applies it twice.',
    },
  },
};
