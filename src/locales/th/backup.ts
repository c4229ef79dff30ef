export default {
  errors: {
    notABackup: 'ไฟล์นี้ไม่ใช่ข้อมูลสำรองของ Tallyshelf',
  },
};
