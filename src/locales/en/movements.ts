export default {
  types: {
    restock: 'Restock',
    sale: 'Sale',
    return: 'Return',
    adjust: 'Adjust',
    loss: 'Loss',
    refund: 'Refund',
  },
};
