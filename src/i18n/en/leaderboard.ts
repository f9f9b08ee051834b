export const leaderboard = {
  title: 'Leaderboard',
  join: 'Join',
  leave: 'Leave',
  intro: {
    title: 'Compare your month',
    detail:
      'Rank your sales against other sellers under an anonymous handle. Nothing is sent until you join.',
  },
  disclosure: {
    title: 'What is sent',
    month: 'The month',
    bucket: 'Your sales bucket',
    handle: 'Your handle',
    bucketNote:
      'The bucket is this month’s sales in US dollars, at rough rates from {{ratesMonth}}, rounded down to a step such as 1,000, 2,000 or 5,000. It is sent again as it changes. Your exact figures stay on this phone.',
    visibility:
      'Other sellers see only your handle and rank. Leaving deletes your entry, and joining replaces any entry made for your accounts on another phone.',
  },
  handle: {
    regenerate: 'Suggest another',
    hint: 'Choose one that does not give away your store.',
    invalid:
      'Use {{min}} to {{max}} letters (A to Z), digits, hyphens or underscores, starting with a letter or digit.',
    taken: 'Another seller has that handle. Choose a different one.',
  },
  salesUnknown: 'This month’s sales have not arrived yet. Go online and pull down to update them.',
  rank: 'Your rank',
  rankValue: '#{{rank}}',
  percentile: 'Percentile',
  onlyMember: 'You are the first seller on this month’s leaderboard.',
  comparison: 'Level with or ahead of {{share}} of {{memberCount}} sellers.',
  ownBucket: 'Your sales bucket is {{bucket}}. Sellers in the same bucket share a rank.',
  leaders: 'Top {{count}}',
  you: 'You',
  switchedOff: 'The leaderboard is switched off',
  switchedOffForMember: 'Nothing more is sent. Tap Leave to delete your entry.',
  leaveFailed: 'You are still on the leaderboard. {{reason}}',
  exitReasons: {
    left: 'You left the leaderboard, and your entry was deleted.',
    removed:
      'This phone’s entry was removed, which happens when the same account joins from another phone. You can join again here.',
  },
};
