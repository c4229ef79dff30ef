export default {
  openFailed: 'Your records could not be opened',
  renderFailed: 'This screen stopped working',
  renderFailedMessage: 'Everything you saved is safe. Try again to carry on.',
  notFound: 'There is no such page',
  notFoundMessage: 'The link may be old or mistyped.',
  goHome: 'Go to Home',
};
