export default {
  dataSets: {
    shops: {
      title: 'Shops',
      description: 'Contacts, addresses and commission',
    },
    products: {
      title: 'Products',
      description: 'SKUs, costs and prices',
    },
    movements: {
      title: 'Movements',
      description: 'Every restock, sale and return',
    },
    stock: {
      title: 'Stock snapshot',
      description: 'What was where, and its value',
    },
    report: {
      title: 'Report',
      description: 'Sales by shop, product and day',
    },
    payments: {
      title: 'Payments',
      description: 'Money received and adjustments',
    },
  },
  onHand: 'On hand',
  sections: {
    total: 'Total',
    shop: 'Shop',
    product: 'Product',
    day: 'Day',
  },
  columns: {
    section: 'Section',
    from: 'From',
    to: 'To',
    unitsRestocked: 'Units restocked',
    sellThroughPercent: 'Sell-through %',
    location: 'Location',
    valueAtCost: 'Value at cost',
    valueAtSellPrice: 'Value at selling price',
    paymentAmount: 'Payment received',
    adjustmentAmount: 'Balance adjustment',
  },
  title: 'Export',
  subtitle: 'A CSV file for your spreadsheet',
  action: 'Export CSV',
  writing: 'Writing the file…',
  snapshotDate: 'Stock at the end of',
  needsPremium: 'Export is part of Premium.',
};
