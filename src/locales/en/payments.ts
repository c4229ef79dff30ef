export default {
  kinds: {
    payment: 'Payment',
    adjustment: 'Adjustment',
  },
};
