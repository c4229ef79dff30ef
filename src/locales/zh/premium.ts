export default {
  errors: {
    network: '没有网络连接，请检查后重试。',
  },
};
