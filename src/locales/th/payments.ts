export default {
  kinds: {
    payment: 'รับชำระเงิน',
    adjustment: 'ปรับยอด',
  },
};
