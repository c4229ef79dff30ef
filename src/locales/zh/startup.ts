export default {
  openFailed: '无法打开你的数据',
  renderFailed: '此页面出现问题',
  renderFailedMessage: '已保存的数据都还在，请重试以继续。',
  notFound: '页面不存在',
  notFoundMessage: '链接可能已失效或输入有误。',
  goHome: '回到首页',
};
