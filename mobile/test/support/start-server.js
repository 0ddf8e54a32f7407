const { forkServer } = require('../../../test/browser/support/server-process');

module.exports = async () => {
  globalThis.stopServer = await forkServer({ reader: 'fixed' });
};
