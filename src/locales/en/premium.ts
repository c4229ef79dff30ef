export default {
  errors: {
    network: 'The store could not be reached. Check your internet connection and try again.',
    unavailable: 'Purchases are not available in this version of the app or on this phone.',
    declined: 'The store declined this. Check your store account and payment method.',
    cancelled: 'Cancelled. You were not charged.',
    alreadyOwned: 'Your store account already has this plan. Tap Restore purchases.',
    unverified:
      'The purchase could not be verified. Check your phone’s date and time, then tap Restore purchases.',
    storeFailed: 'The store had a problem. Please try again in a moment.',
  },
};
