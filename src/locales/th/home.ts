export default {
  salesThisMonth: 'ยอดขายเดือนนี้',
  profit: 'กำไร',
  margin: '{{percent}}% ของยอดขาย',
  shopsOweYou: 'ยอดค้างรับ',
  latestMovements: 'รายการล่าสุด',
  firstShopAndProduct: 'เพิ่มร้านค้าและสินค้าแรกของคุณ',
  firstShop: 'ต่อไปเพิ่มร้านค้าแรกของคุณ',
  firstProduct: 'ต่อไปเพิ่มสินค้าแรกของคุณ',
  firstStepsMessage: 'แล้วเริ่มบันทึกการส่งของและยอดขายได้เลย',
};
