export const widgets = {
  updated: 'Updated {{time}}',
  updatedOnDay: 'Updated {{day}}, {{time}}',
  neverUpdated: 'Not updated yet',
  disconnected: 'Tap to connect',
  atLeast: '{{figure}}+',
  missing_one: 'Without {{name}}',
  missing_other: 'Without {{count}} marketplaces',
  moreCurrencies: '+{{count}} more',
};
