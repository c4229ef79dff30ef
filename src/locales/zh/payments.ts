export default {
  kinds: {
    payment: '收款',
    adjustment: '余额调整',
  },
};
