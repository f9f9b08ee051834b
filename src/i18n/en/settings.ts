export const settings = {
  title: 'Settings',
  accounts: 'Seller accounts',
  accountDetail: '{{sellerId}} · Signed in {{date}}',
  connected: 'Connected',
  revoked: 'Sign-in needed',
  adsStatus: {
    notConnected: 'Ads not connected',
    connected: 'Ads connected',
    expiring: 'Ads access ends soon',
    revoked: 'Ads sign-in needed',
  },
  signInAgain: 'Sign in again',
  signInAgainHint: 'Amazon asks yearly',
  signOutOthers: {
    action: 'Sign out other phones',
    title: 'Sign out other phones?',
    detail:
      'Every other phone loses access to {{storeName}} and stops getting its alerts, until it signs in again. This phone stays signed in.',
    note: 'Figures that a phone has already saved stay on that phone.',
    confirm: 'Sign them out',
    done_zero: 'No other phone was signed in.',
    done_one: 'One other phone was signed out.',
    done_other: '{{count}} other phones were signed out.',
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect this account?',
    detail:
      'This erases the figures and sign-in of {{storeName}} from this phone. Our server deletes its access too, unless another phone uses it.',
    history: 'If you connect again, Amazon sends only the last two years.',
    subscription:
      'Disconnecting does not cancel your subscription. If you have one, you can cancel it in your phone’s app store.',
  },
  about: 'About',
  dataPromise:
    'Soldbell never sees your Amazon password. Your figures pass through our server and are stored on this phone.',
  revokeHint: 'You can withdraw access at any time under Manage Your Apps in Seller Central.',
  version: 'Version {{version}}',
};
