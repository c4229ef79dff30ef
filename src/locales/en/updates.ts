export default {
  check: 'Check for updates',
  checking: 'Checking…',
  upToDate: 'You have the latest version',
  disabled: 'This version is updated through the app store',
  failed: 'The check failed. Check your internet connection and try again.',
  ready: 'An update is ready',
  readyMessage:
    'Restart now, or get it the next time Tallyshelf starts. Your records are safe, but anything unsaved is lost in a restart.',
  restart: 'Restart',
  later: 'Later',
  restartFailedTitle: 'Tallyshelf could not restart',
  restartFailedMessage: 'Close the app and open it again. Your records are safe.',
};
