const { version } = require('./package.json');

module.exports = {
  name: 'ID Wallet',
  slug: 'id-wallet',
  scheme: 'idwallet',
  version,
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/wallet' },
};
