// Lists the test files here, because the shell that npm uses on Windows expands no patterns.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { root, run } from './workspace.js';

function testsUnder(folder) {
  return readdirSync(path.join(root, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name))
    .sort();
}

// These start PostgreSQL clusters of their own.
const faultTests = testsUnder('server/test/postgres');
const serverTests = testsUnder('server/test').filter((file) => !faultTests.includes(file));
const embeddedTests = testsUnder('server/test/embedded');

const SUITES = {
  server: [...testsUnder('common'), ...serverTests],
  // What is worth running again on PostgreSQL.
  eitherDatabase: serverTests.filter((file) => !embeddedTests.includes(file)),
  faults: ['--test-concurrency=1', ...faultTests],
  browser: ['--test-concurrency=2', ...testsUnder('e2e')],
};

const [suite, ...nodeOptions] = process.argv.slice(2);
if (!Object.hasOwn(SUITES, suite)) {
  console.error(`Name a suite: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}
run(process.execPath, ['--test', ...nodeOptions, ...SUITES[suite]]);
