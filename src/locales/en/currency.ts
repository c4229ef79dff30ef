export default {
  errors: {
    losesDigits: '{{name}} has an amount of {{amount}}, which needs more decimals.',
  },
};
