export default {
  errors: {
    emptyFile: '此文件是空的。',
  },
};
