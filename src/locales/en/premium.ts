export default {
  title: 'Premium',
  productName: 'Tallyshelf Premium',
  loadingOffers: 'Getting prices from the app store…',
  reasons: {
    shops: {
      title: 'Room for every shop',
      message: 'The free plan holds {{shopLimit}} active shops. Premium removes the limits.',
    },
    products: {
      title: 'Room for every product',
      message: 'The free plan holds {{productLimit}} active products. Premium removes the limits.',
    },
    reports: {
      title: 'See any period',
      message: 'The free plan reports on this month only. Premium opens your whole history.',
    },
    export: {
      title: 'Take your figures with you',
      message: 'Exporting to a spreadsheet is part of Premium.',
    },
    backup: {
      title: 'Keep your records safe',
      message: 'Saving a backup is part of Premium. Restoring one is always free.',
    },
    upgrade: {
      title: 'Grow without limits',
      message:
        'The free plan holds {{shopLimit}} shops and {{productLimit}} products. Premium removes the limits.',
    },
  },
  benefits: {
    shops: 'Unlimited shops',
    products: 'Unlimited products',
    reports: 'Reports for any period',
    export: 'Spreadsheet exports and backups',
  },
  plans: {
    yearly: {
      name: 'Yearly',
      billing: 'Billed every year',
      buy: 'Buy yearly for {{price}}',
      active: 'Premium, yearly',
    },
    monthly: {
      name: 'Monthly',
      billing: 'Billed every month',
      buy: 'Buy monthly for {{price}}',
      active: 'Premium, monthly',
    },
  },
  buy: 'Buy Premium',
  purchasing: 'Waiting for the app store…',
  renewalSummary: 'Renews automatically until you cancel.',
  renewalTerms:
    'Payment is charged to your app store account. To avoid the next charge, cancel there at least 24 hours before the period ends. Your records stay yours either way.',
  terms: 'Terms',
  privacy: 'Privacy',
  offersErrorTitle: 'Prices could not be loaded',
  pendingTitle: 'Waiting for payment',
  pendingMessage:
    'The app store is waiting for a payment or an approval. Premium starts by itself once that is done, and you can keep working meanwhile.',
  successTitle: 'You have Premium',
  successMessage: 'Thank you. Every limit is gone.',
  continue: 'Continue',
  restore: 'Restore purchases',
  restored: 'Premium restored',
  nothingToRestore: 'This app store account has no active subscription.',
  manage: 'Manage subscription',
  refresh: 'Refresh status',
  refreshed: 'Your status is up to date',
  upgrade: 'Get Premium',
  status: {
    freeTitle: 'Free plan',
    free: '{{shopLimit}} shops, {{productLimit}} products and this month’s report',
    lapsedTitle: 'Premium has ended',
    lapsed: 'You can still see and edit all your records.',
    activeUntil: 'Renews or ends on {{date}}',
    activeUndated: 'Active. Your app store account shows the renewal date.',
    grace: 'The renewal is not confirmed yet. Premium continues until {{date}}.',
    checked: 'Last checked: {{date}}',
  },
  errors: {
    network: 'The app store could not be reached. Check your internet connection and try again.',
    unavailable: 'Purchases are not available in this version of the app or on this phone.',
    declined: 'The app store declined this. Check your app store account and payment method.',
    cancelled: 'Cancelled. You were not charged.',
    alreadyOwned: 'Your app store account already has this plan. Tap Restore purchases.',
    unverified:
      'The purchase could not be verified. Check your phone’s date and time, then tap Restore purchases.',
    storeFailed: 'The app store had a problem. Please try again in a moment.',
  },
};
