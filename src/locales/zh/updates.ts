export default {
  check: '检查更新',
  checking: '正在检查…',
  upToDate: '已是最新版本',
  disabled: '此版本通过应用商店更新',
  failed: '检查失败，请检查网络后重试。',
  ready: '更新已就绪',
  readyMessage: '立即重启即可使用，也可等下次打开 Tallyshelf 时生效。你的记录会保留，但未保存的表单不会。',
  restart: '重启',
  later: '稍后',
  restartFailedTitle: 'Tallyshelf 无法重启',
  restartFailedMessage: '请关闭应用后重新打开。你的记录不受影响。',
};
