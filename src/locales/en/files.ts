export default {
  errors: {
    sharingUnavailable: 'Sharing is not available on this device.',
    sharingFailed: 'The file could not be shared. Please try again.',
    writeFailed: 'The file could not be saved. Check that your phone has free space, and try again.',
    readFailed: 'The file could not be opened. If it is in the cloud, download it to your phone first.',
  },
};
