export default {
  openFailed: 'เปิดข้อมูลของคุณไม่ได้',
  renderFailed: 'หน้านี้หยุดทำงาน',
  renderFailedMessage: 'ข้อมูลที่บันทึกไว้ยังอยู่ครบ ลองอีกครั้งเพื่อใช้งานต่อ',
  notFound: 'ไม่มีหน้านี้',
  notFoundMessage: 'ลิงก์อาจเก่าหรือพิมพ์ผิด',
  goHome: 'ไปหน้าหลัก',
};
