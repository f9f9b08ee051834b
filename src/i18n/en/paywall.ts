export const paywall = {
  title: 'Soldbell Pro',
  unlock: 'Unlock with Pro',
  pitch: 'Get more from your ads',
  features: {
    campaigns: { title: 'Campaigns', detail: 'Enable, pause and bid in bulk' },
    products: { title: 'Every product', detail: 'Ad spend beyond the top three' },
    efficiency: { title: 'Ad Efficiency', detail: 'ACOS, ROAS, CTR, CPC and more' },
    net: { title: 'Net Sales', detail: 'Sales minus ad spend, by month' },
    organic: { title: 'Organic vs Ad', detail: 'See where revenue comes from' },
  },
  staysFree: 'Everything else in Soldbell stays free.',
  planName: 'Monthly plan',
  price: '{{price}} a month',
  trialTag: '{{count}}-day free trial',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  trialTerms:
    'Free for {{count}} days, then {{price}} is charged to your app store account each month. Renews automatically unless you cancel at least 24 hours before the trial or month ends.',
  terms:
    '{{price}} is charged to your app store account now and each month. Renews automatically unless you cancel at least 24 hours before the month ends.',
  restore: 'Restore purchase',
  loadingPlan: 'Getting the price',
  planError: 'The app store is not answering',
  planErrorHelp: 'Check your connection and try again.',
  unavailable: 'Subscriptions are unavailable in this build.',
  outcomes: {
    cancelled: 'The purchase was cancelled. You were not charged.',
    declined:
      'The app store declined the payment, and you were not charged. Check your payment method and try again.',
    pending: 'The payment is waiting for approval. Pro unlocks once it is approved.',
    storeUnreachable: 'The app store is not answering. Check your connection and try again.',
    notSubscribed:
      'This app store account has no active subscription. Check that the phone uses the account that bought it.',
    rejected:
      'The app store did not confirm this subscription. Tap Restore purchase to check again.',
    unverified:
      'You are subscribed, but Soldbell could not confirm it yet. Check your connection and tap Restore purchase. You will not be charged again.',
    reconnectRequired:
      'You are subscribed. Reconnect your seller account on the Dashboard, and Pro unlocks.',
  },
  section: {
    title: 'Subscription',
    freePlan: 'Free plan',
    freeDetail: 'Pro adds campaigns, ad analytics and the full product list.',
    activeTag: 'Active',
    trialTag: 'Free trial',
    trialRenews: 'Your first payment is on {{date}}.',
    renews: 'Renews on {{date}}.',
    ends: 'Cancelled. Pro lasts until {{date}}.',
    ended: 'Pro ended on {{date}}. All your figures are kept.',
    renewalUnverified:
      'Your renewal is not confirmed yet. Check your connection; Pro unlocks again by itself.',
    seePro: 'See Soldbell Pro',
    manage: 'Manage subscription',
  },
};
