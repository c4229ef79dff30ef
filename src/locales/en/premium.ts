export default {
  errors: {
    network: 'There is no internet connection. Check it and try again.',
  },
};
