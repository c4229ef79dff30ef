export default {
  errors: {
    stockChanged: 'สต็อกเปลี่ยนระหว่างการเยี่ยมร้าน โปรดตรวจยอดนับอีกครั้ง',
  },
};
