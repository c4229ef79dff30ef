export default {
  errors: {
    sharingUnavailable: 'Sharing is not available on this device.',
  },
};
