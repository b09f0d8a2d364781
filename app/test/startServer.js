const { fork } = require('node:child_process');
const path = require('node:path');

// In a process of its own, because Jest cannot load the server's ES modules.
module.exports = async () => {
  const server = fork(path.join(__dirname, '../../e2e/support/phoneServer.js'));
  globalThis.testServer = server;
  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    server.once('message', (details) => resolve(JSON.stringify(details)));
    server.once('exit', () => reject(new Error('The test server did not start')));
  });
};
