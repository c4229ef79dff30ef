export default {
  check: 'Check for updates',
  checking: 'Checking…',
  upToDate: 'You have the latest version',
  disabled: 'This version is updated through the app store',
  failed: 'The check failed. Check your internet connection and try again.',
  ready: 'An update is ready',
  readyMessage:
    'Restart to use it now, or it starts the next time you open Tallyshelf. Your records are kept, but a form that you have not saved is not.',
  restart: 'Restart',
  later: 'Later',
  restartFailedTitle: 'Tallyshelf could not restart',
  restartFailedMessage: 'Close the app and open it again. Your records are safe.',
};
