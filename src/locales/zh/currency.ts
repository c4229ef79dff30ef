export default {
  title: '货币',
  example: '金额将显示为',
  symbol: '符号',
  symbolHint: '更改符号不会换算任何金额。',
  decimals: '小数位数',
  decimalsHint: '价格和收款的数值不变。各店铺的待收款也不变，仅四舍五入到可显示的位数。',
  saved: '货币设置已保存',
  roundingNote: '更改货币小数位后的尾差',
  errors: {
    losesDigits: '“{{record}}”中的金额 {{amount}} 会丢失小数。请先修改它，或保留更多小数位。',
    tooLarge: '“{{record}}”中的金额 {{amount}} 过大，无法使用这么多小数位。请先修改它，或减少小数位。',
  },
};
