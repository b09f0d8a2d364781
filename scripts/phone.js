import path from 'node:path';
import { startDemoServer } from './demoServer.js';
import { appDir, expo, install, root } from './workspace.js';

install(root);
install(appDir);

const server = startDemoServer({
  host: '0.0.0.0',
  dataDir: path.join(root, 'node_modules/.cache/phone-demo'),
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => server.kill());

// A blank API_URL overrules app/.env, which names the real server for release builds.
expo(['start', '--lan', '--go'], { API_URL: '' });
