export default {
  errors: {
    emptyFile: 'This file is empty.',
  },
};
