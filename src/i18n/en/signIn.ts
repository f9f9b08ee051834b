import type { SignInOutcome } from '../../stores/signInStore';

export const signIn = {
  tagline: 'Your Amazon sales, ad spend and account health, at a glance.',
  benefits: {
    sales: { title: 'Today’s sales in seconds', detail: 'Every marketplace, in its own currency' },
    alerts: {
      title: 'A bell for every sale',
      detail: 'And alerts for ad spend and account health',
    },
    privacy: {
      title: 'Your figures stay yours',
      detail: 'Stored on this phone, not on our servers',
    },
  },
  passwordPromise: 'You sign in on Amazon’s own page.\nSoldbell never sees your password.',
  disclaimer: 'Soldbell is independent, and is not affiliated with or endorsed by Amazon.',
  countryLabel: 'Where do you sell?',
  searchCountries: 'Search countries',
  searchPlaceholder: 'Name or code, such as UK',
  countryAliases: {
    US: 'USA America',
    GB: 'UK Great Britain England',
    NL: 'Holland',
    TR: 'Turkey',
    AE: 'UAE',
  },
  noCountryTitle: 'No marketplace matches',
  noCountryMessage: 'Search for the country where you sell, which may not be where you live.',
  regions: { NA: 'Americas', EU: 'Europe, Middle East, Africa and India', FE: 'Asia-Pacific' },
  connectSeller: 'Connect seller account',
  phases: { browser: 'Waiting for Amazon…', redeeming: 'Connecting…' },
  recovery: {
    running: 'Restoring your accounts…',
    failed:
      'You are still signed in, but your accounts could not be restored yet. Check your connection.',
  },
  addAccount: 'Add seller account',
  addAccountTitle: 'One dashboard for every region',
  addAccountDetail:
    'The Americas, Europe, Japan and Australia each need their own sign-in. Choose any country of the account to add.',
  connected: '{{storeName}} is connected',
  alreadyConnected: '{{storeName}} is already connected',
  alreadyConnectedDetail:
    'It is listed once. If you meant another account, Amazon may have remembered your last login.',
  retryPrivately: 'Try again in a private session',
  androidPrivateHint:
    'If Amazon does not ask for a login, sign out of Amazon in your browser first.',
  otherRegionsTitle: 'Add another account',
  otherRegionsDetail: 'Other regions need their own sign-in.',
  ads: {
    title: 'Connect ads',
    connect: {
      title: 'See what your ads cost',
      detail: 'Add ad spend, ACOS and NET beside your sales. Amazon Ads asks for its own sign-in.',
      action: 'Connect ads',
    },
    reconnect: {
      title: 'Keep your ad figures current',
      detail:
        'Amazon Ads asks for a new sign-in once a year, and after access is removed. Your ad history stays on this phone.',
      action: 'Reconnect ads',
    },
    connected: {
      title: 'Ads are connected',
      detail: 'Ad spend, ACOS and NET appear beside your sales.',
      action: 'Use another ads login',
    },
    skip: 'Skip',
    done: 'Done',
  },
  banners: {
    reconnect: 'Reconnect',
    sellerRevoked:
      'Soldbell no longer has access to {{storeName}}, so its updates and alerts have stopped.',
    revoked: 'Soldbell no longer has access to the ads of {{storeName}}. Sales still update.',
    expiring: 'Amazon’s yearly ads permission for {{storeName}} ends soon.',
  },
  outcomes: {
    reconnected: '{{storeName}} is connected again.',
    access_denied: 'The sign-in was cancelled, so nothing has changed. You can try again.',
    unfinished:
      'The sign-in has not finished. If Amazon’s page is still open in your recent apps, switch back to it. Otherwise, try again.',
    interrupted: 'Soldbell was closed before the sign-in finished. Please start it again.',
    browser_unavailable:
      'Amazon’s page was blocked from opening. Check that a browser is enabled and allows pop-ups, then try again.',
    network: 'No connection. Check your network and try again.',
    expired: 'The sign-in expired before it finished. Please start it again.',
    no_marketplace:
      'That account sells in no marketplace yet. Sign in with a seller account that does.',
    seller_unverified: 'Amazon did not confirm which seller signed in. Please try again.',
    different_seller:
      'That login belongs to a different seller, so nothing has changed. Sign in as {{storeName}}, or add the other account in Settings.',
    no_ads_profile:
      'That login has no advertising profile for {{storeName}}. Use the login that runs its ads. If it has never advertised, connect ads after your first campaign.',
    account_revoked:
      'Soldbell no longer has access to {{storeName}}. Reconnect it on the Dashboard first.',
    app_not_approved:
      'Amazon has not approved Soldbell for this access. That is a set-up fault on our side, not a problem with your account. Please try again later.',
    amazon_unavailable: 'Amazon is not answering. Try again in a few minutes.',
    storage_failed:
      'This phone could not save the sign-in securely. Free some space and try again.',
    too_many_accounts:
      'A phone can hold {{maxAccountCount}} seller accounts. Disconnect one first.',
    server_error: 'Something went wrong on our side. Try again in a few minutes.',
  } satisfies Record<SignInOutcome, string>,
};
