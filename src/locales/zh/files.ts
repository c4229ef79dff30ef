export default {
  errors: {
    sharingUnavailable: '此设备无法使用分享功能。',
  },
};
