export default {
  errors: {
    notABackup: '此文件不是 Tallyshelf 备份。',
  },
};
