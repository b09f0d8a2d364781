// Bundling for phones catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { appDir, expo } from './workspace.js';

const output = path.join(appDir, 'dist/phones');
// Expo's bytecode compiler does not run on Arm Linux, and plain text can be searched below.
expo(['export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', output]);

for (const platform of ['android', 'ios']) {
  const folder = path.join(output, '_expo/static/js', platform);
  const bundle = readdirSync(folder)
    .map((name) => readFileSync(path.join(folder, name), 'utf8'))
    .join('');
  assert.ok(bundle.includes('Wrong email/phone or password'), `The ${platform} bundle lacks the app`);
  assert.ok(!bundle.includes('The stand-in'), `The ${platform} bundle holds the stand-in`);
}
