export default {
  notEnoughStock: {
    atShop: '{{shop}} has only {{available}} of {{product}}',
    onHand: 'You have only {{available}} of {{product}} on hand',
  },
  noStock: {
    atShop: '{{shop}} has no {{product}}',
    onHand: 'You have no {{product}} on hand',
  },
  stockWouldBeNegative: {
    atShop: 'This would leave {{product}} {{missing}} short at {{shop}}',
    onHand: 'This would leave {{product}} {{missing}} short on hand',
  },
  refundExceedsSales: '{{shop}} would have refunded more {{product}} than it sold',
  duplicateSku: '{{product}} already has the SKU {{sku}}',
  recordInUse: '{{name}} has history, so it can only be archived',
  recordNotFound: 'This record no longer exists',
  freeLimit: {
    shops: 'The free plan holds {{limit}} active shops',
    products: 'The free plan holds {{limit}} active products',
  },
  newerDatabase: 'Your records were saved by a newer version of Tallyshelf. Update the app to open them.',
  databaseDamaged: 'The file that holds your records is damaged. It has been left as it is.',
  storageFull: 'Your phone is out of storage, so nothing was changed. Free some space and try again.',
  cancelled: 'Cancelled. Nothing was changed.',
  unexpected: 'Something went wrong, and nothing was changed. Please try again.',
};
