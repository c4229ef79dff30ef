export default {
  errors: {
    notABackup: 'This file is not a Tallyshelf backup.',
  },
};
