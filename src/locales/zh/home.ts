export default {
  salesThisMonth: '本月销售额',
  profit: '利润',
  margin: '利润率 {{percent}}%',
  shopsOweYou: '待收款',
  latestMovements: '最近流水',
  firstShopAndProduct: '添加你的第一家店铺和商品',
  firstShop: '接下来添加第一家店铺',
  firstProduct: '接下来添加第一件商品',
  firstStepsMessage: '然后就可以记录送货和销售了。',
};
