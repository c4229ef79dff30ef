export default {
  errors: {
    network: '无法连接应用商店，请检查网络后重试。',
    unavailable: '此版本的应用或这部手机暂不支持购买。',
    declined: '应用商店拒绝了此操作，请检查商店账号和付款方式。',
    cancelled: '已取消，未扣款。',
    alreadyOwned: '你的商店账号已订阅此方案，请点按“恢复购买”。',
    unverified: '无法验证这笔购买。请检查手机的日期和时间，然后点按“恢复购买”。',
    storeFailed: '应用商店出现问题，请稍后重试。',
  },
};
