export const alerts = {
  title: 'Alerts',
  sale: {
    title: 'New sales',
    subtitle: 'The bell rings for each order, usually 2 to 5 minutes after it is placed.',
  },
  health: {
    title: 'Account health',
    subtitle: 'When a rating drops or a status gets worse. Checked every 4 hours.',
  },
  spend: {
    title: 'Ad spend',
    subtitle:
      'When today’s estimated spend reaches your limit, and again at twice the limit. Checked every 15 minutes.',
    limitLabel: '{{name}}: daily limit in {{currency}}',
    noLimit: 'No limit',
    save: 'Save limits',
    saved: 'Limits saved.',
    savedWhileOff: 'Limits saved. Turn on Ad spend above to be alerted.',
    needsLimit: 'Enter a limit for at least one marketplace.',
    invalid: 'Not saved. Correct the marked limits.',
  },
  saveFailed: 'Not saved. {{reason}}',
  permissionDenied: 'Notifications are turned off for Soldbell, so alerts cannot reach you.',
  openSystemSettings: 'Open settings',
  unavailable: {
    title: 'Alerts are unavailable in this build',
    message:
      'It cannot receive notifications. Your figures still update whenever you open Soldbell.',
  },
  unsaved: {
    title: 'Discard your new limits?',
    message: 'The limits you typed have not been saved.',
    keep: 'Keep editing',
    discard: 'Discard',
  },
  offer: {
    message: 'Ring the bell for every sale',
    accept: 'Turn on',
    acceptLabel: 'Turn on sale alerts',
  },
  pendingSales_one: 'A new sale is not in Amazon’s totals yet.',
  pendingSales_other: '{{count}} new sales are not in Amazon’s totals yet.',
};
