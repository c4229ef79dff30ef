export default {
  salesThisMonth: 'Sales this month',
  profit: 'Profit',
  margin: '{{percent}}% of sales',
  shopsOweYou: 'Shops owe you',
  latestMovements: 'Latest movements',
  firstShopAndProduct: 'Add your first shop and product',
  firstShop: 'Now add your first shop',
  firstProduct: 'Now add your first product',
  firstStepsMessage: 'Then record what you deliver and what sells.',
};
