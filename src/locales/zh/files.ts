export default {
  errors: {
    sharingUnavailable: '此设备不支持分享文件。',
    sharingFailed: '文件分享失败，请重试。',
    writeFailed: '文件保存失败。请确认手机有可用空间后重试。',
    readFailed: '无法打开文件。如果文件在云端，请先下载到手机。',
  },
};
