export default {
  errors: {
    losesDigits: '{{name}} 的金额为 {{amount}}，需要更多小数位。',
  },
};
