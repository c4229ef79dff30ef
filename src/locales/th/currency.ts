export default {
  errors: {
    losesDigits: '{{name}} มีจำนวนเงิน {{amount}} ซึ่งต้องใช้ทศนิยมมากกว่านี้',
  },
};
