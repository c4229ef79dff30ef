export default {
  dataSets: {
    shops: {
      title: 'ร้านค้า',
      description: 'ผู้ติดต่อ ที่อยู่ และค่าฝากขาย',
    },
    products: {
      title: 'สินค้า',
      description: 'รหัสสินค้า ราคาทุน และราคาขาย',
    },
    movements: {
      title: 'รายการ',
      description: 'การเติมสินค้า ขาย และรับคืนทุกรายการ',
    },
    stock: {
      title: 'สต็อกคงเหลือ',
      description: 'จำนวนและมูลค่าของแต่ละที่',
    },
    report: {
      title: 'รายงาน',
      description: 'ยอดขายตามร้านค้า สินค้า และวัน',
    },
    payments: {
      title: 'รับชำระเงิน',
      description: 'เงินที่ได้รับและการปรับยอด',
    },
  },
  onHand: 'สต็อกในมือ',
  sections: {
    total: 'รวม',
    shop: 'ร้านค้า',
    product: 'สินค้า',
    day: 'รายวัน',
  },
  columns: {
    section: 'หมวด',
    from: 'ตั้งแต่',
    to: 'ถึง',
    unitsRestocked: 'จำนวนที่เติม',
    sellThroughPercent: 'อัตราการขายออก %',
    location: 'ที่เก็บ',
    valueAtCost: 'มูลค่าตามราคาทุน',
    valueAtSellPrice: 'มูลค่าตามราคาขาย',
    paymentAmount: 'รับชำระเงิน',
    adjustmentAmount: 'ปรับยอดค้างรับ',
  },
  title: 'ส่งออก',
  subtitle: 'เป็นไฟล์สำหรับสเปรดชีต',
  action: 'ส่งออกเป็น CSV',
  writing: 'กำลังสร้างไฟล์…',
  snapshotDate: 'สต็อก ณ สิ้นวันที่',
  needsPremium: 'การส่งออกเป็นฟีเจอร์ของพรีเมียม',
};
