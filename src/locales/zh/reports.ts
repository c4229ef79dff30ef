export default {
  revenue: '销售额',
  profit: '利润',
  unitsSold: '售出件数',
  costOfGoodsSold: '销售成本',
  commission: '店铺抽成',
  lostStockCost: '报损成本',
  profitAfterLosses: '扣除报损后利润',
};
