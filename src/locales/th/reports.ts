export default {
  revenue: 'ยอดขาย',
  profit: 'กำไร',
  unitsSold: 'จำนวนที่ขายได้',
  costOfGoodsSold: 'ต้นทุนขาย',
  commission: 'ค่าฝากขาย (GP)',
  lostStockCost: 'ต้นทุนของเสีย/สูญหาย',
  profitAfterLosses: 'กำไรหลังหักของเสีย',
};
