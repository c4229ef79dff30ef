export default {
  errors: {
    stockChanged: '巡店期间库存有变动，请重新核对盘点数量。',
  },
};
