export default {
  title: 'Privacy',
  headline: 'Your records are yours',
  summary: 'There is no account, no advertising and no tracking. We never receive your records.',
  topics: {
    storage: {
      title: 'Kept on this phone',
      body: 'Your shops, products, sales and payments are stored inside the app. Erase all data removes them, and so does deleting the app.',
    },
    sharing: {
      title: 'What you share',
      body: 'Exports, statements and backups go only where you send them. They have no password, so anyone who has one can read it.',
    },
    phoneBackups: {
      title: 'Your phone’s own backups',
      body: 'On iPhone and iPad, iCloud and computer backups can include your records. On Android, cloud backup leaves them out, but a direct transfer to a new phone may copy them.',
    },
    purchases: {
      title: 'Purchases',
      body: 'Your phone’s app store takes the payment and tells the app whether Premium is active. We never see your card, and the store never sees your records.',
    },
    updates: {
      title: 'Update checks',
      body: 'About once a day the app asks our update server for a newer version. The server sees your IP address, a random ID for this installation, the system and app version, and the error text if the app has just crashed.',
    },
  },
  policy: 'Read the full privacy policy',
};
