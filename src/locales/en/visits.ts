export default {
  errors: {
    stockChanged: 'Stock changed during this visit. Check the counts again.',
  },
};
