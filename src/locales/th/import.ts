export default {
  errors: {
    emptyFile: 'ไฟล์นี้ว่างเปล่า',
  },
};
