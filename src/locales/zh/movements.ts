export default {
  types: {
    restock: '补货',
    sale: '售出',
    return: '退回',
    adjust: '库存调整',
    loss: '报损',
    refund: '顾客退货',
  },
};
