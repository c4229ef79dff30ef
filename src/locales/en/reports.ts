export default {
  revenue: 'Revenue',
  profit: 'Profit',
  unitsSold: 'Units sold',
  costOfGoodsSold: 'Cost of goods sold',
  commission: 'Shop commission',
  lostStockCost: 'Lost stock at cost',
  profitAfterLosses: 'Profit after losses',
};
