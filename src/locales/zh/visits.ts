export default {
  errors: {
    stockChanged: '巡店期间{{product}}的库存有变动，请重新核对数量。',
    invalidEntry: '{{product}}的数字与库存不符，请重新核对该行。',
    emptyVisit: '请先盘点或补货至少一种商品。',
    laterVisitExists: '之后的巡店以本次盘点为基础，请先撤销之后的那一次。',
  },
};
