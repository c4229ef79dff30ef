export default {
  types: {
    restock: 'เติมสินค้า',
    sale: 'ขาย',
    return: 'รับคืนจากร้าน',
    adjust: 'ปรับสต็อก',
    loss: 'ของเสีย/สูญหาย',
    refund: 'ลูกค้าคืนสินค้า',
  },
};
