import type { SignInError } from '../../../core/contracts/session';

export const signIn = {
  tagline: 'Your Amazon sales, ad spend and account health, at a glance.',
  passwordPromise: 'You sign in on Amazon’s own page. Soldbell never sees your password.',
  disclaimer: 'Soldbell is independent, and is not affiliated with or endorsed by Amazon.',
  countryLabel: 'Where do you sell?',
  searchCountries: 'Search countries',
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
  addAccount: 'Add seller account',
  addAccountIntroduction:
    'Amazon keeps a separate seller account for the Americas, for Europe, and for countries such as Japan and Australia. Sign in to each one to see them all on one dashboard.',
  connectSeller: 'Connect seller account',
  connected: '{{storeName}} is connected',
  connectAds: 'Connect ads',
  skip: 'Skip',
  errors: {
    access_denied: 'The sign-in was cancelled, and nothing was connected. You can try again.',
    expired: 'The sign-in took too long. Please start it again.',
    no_marketplace:
      'That account sells in no marketplace yet. Sign in with a seller account that does.',
    seller_unverified: 'Amazon did not confirm which seller signed in. Please try again.',
    amazon_unavailable: 'Amazon is not answering. Try again in a few minutes.',
    server_error: 'Something went wrong on our side. Try again in a few minutes.',
  } satisfies Record<SignInError, string>,
};
