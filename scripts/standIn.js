import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { appDir, expo, install, root } from './workspace.js';

install(root);
install(appDir);

// These need the packages that were only just installed.
const { todayIn } = await import('../common/dates.js');
const { DEMO_ACCOUNT, loadDemo } = await import('../server/src/seed/demo.js');
const { startServer } = await import('../server/test/support/server.js');
const { recordFixtures } = await import('./recordFixtures.js');

console.log('Recording the demo from a real server');
const now = new Date();
const today = todayIn('Asia/Kolkata', now);
const server = await startServer({ now });
await server.db.write((trx) => loadDemo(trx, today));
writeFileSync(
  path.join(appDir, 'standIn/fixtures.json'),
  JSON.stringify(await recordFixtures(server, DEMO_ACCOUNT, today)),
);
await server.close();

console.log('The stand-in takes any email and password');
expo(['start', '--go'], { STAND_IN: '1' });
