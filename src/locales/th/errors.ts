export default {
  notEnoughStock: {
    atShop: '{{shop}} มี {{product}} เพียง {{available}}',
    onHand: 'คุณมี {{product}} ในมือเพียง {{available}}',
  },
  noStock: {
    atShop: '{{shop}} ไม่มี {{product}}',
    onHand: 'คุณไม่มี {{product}} ในมือ',
  },
  stockWouldBeNegative: {
    atShop: 'การเปลี่ยนแปลงนี้จะทำให้ {{product}} ที่ {{shop}} ติดลบ {{missing}}',
    onHand: 'การเปลี่ยนแปลงนี้จะทำให้ {{product}} ในมือติดลบ {{missing}}',
  },
  refundExceedsSales: '{{shop}} จะมียอดลูกค้าคืน {{product}} มากกว่ายอดที่ขายไป',
  duplicateSku: '{{product}} ใช้รหัส {{sku}} อยู่แล้ว',
  recordInUse: '{{name}} มีประวัติรายการแล้ว จึงทำได้เพียงเก็บถาวร',
  recordNotFound: 'ไม่มีรายการนี้แล้ว',
  freeLimit: {
    shops: 'แพ็กเกจฟรีมีร้านค้าที่ใช้งานได้ {{limit}} ร้าน',
    products: 'แพ็กเกจฟรีมีสินค้าที่ใช้งานได้ {{limit}} รายการ',
  },
  newerDatabase: 'ข้อมูลของคุณบันทึกด้วย Tallyshelf เวอร์ชันที่ใหม่กว่า โปรดอัปเดตแอปเพื่อเปิดข้อมูล',
  databaseDamaged: 'ไฟล์ที่เก็บข้อมูลของคุณเสียหาย แอปไม่ได้แก้ไขไฟล์นี้',
  storageFull: 'พื้นที่ในโทรศัพท์เต็ม จึงไม่มีการเปลี่ยนแปลงใดๆ โปรดเพิ่มพื้นที่ว่างแล้วลองอีกครั้ง',
  cancelled: 'ยกเลิกแล้ว ไม่มีการเปลี่ยนแปลงใดๆ',
  unexpected: 'เกิดข้อผิดพลาดและไม่มีการเปลี่ยนแปลงใดๆ โปรดลองอีกครั้ง',
};
