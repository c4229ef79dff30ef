export default {
  dataSets: {
    shops: {
      title: '店铺',
      description: '联系人、地址和抽成',
    },
    products: {
      title: '商品',
      description: '货号、成本价和售价',
    },
    movements: {
      title: '流水',
      description: '每一笔补货、售出和退回',
    },
    stock: {
      title: '库存快照',
      description: '各处的库存及其价值',
    },
    report: {
      title: '报表',
      description: '按店铺、商品和日期汇总',
    },
    payments: {
      title: '收款',
      description: '收到的款项和余额调整',
    },
  },
  onHand: '手头库存',
  sections: {
    total: '合计',
    shop: '店铺',
    product: '商品',
    day: '每日',
  },
  columns: {
    section: '类别',
    from: '开始日期',
    to: '结束日期',
    unitsRestocked: '补货件数',
    sellThroughPercent: '售罄率 %',
    location: '位置',
    valueAtCost: '按成本计价值',
    valueAtSellPrice: '按售价计价值',
    paymentAmount: '收款金额',
    adjustmentAmount: '余额调整',
  },
  title: '导出',
  subtitle: '生成可用表格软件打开的 CSV 文件',
  action: '导出 CSV',
  writing: '正在生成文件…',
  snapshotDate: '库存截止日期',
  needsPremium: '导出是高级版功能。',
};
