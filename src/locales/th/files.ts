export default {
  errors: {
    sharingUnavailable: 'อุปกรณ์นี้ไม่รองรับการแชร์',
  },
};
