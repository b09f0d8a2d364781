import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

export const WEB_DIR = path.join(import.meta.dirname, '../../web');

function launchOptions() {
  const onPath = process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, 'chromium'));
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-quic'] };
}

export const launchBrowser = () => chromium.launch(launchOptions());

/** A browser that keeps its storage in `folder` between runs. If `installed`, it opens in an app's own window. */
export function launchProfile(folder, { installed, ...options }) {
  const { executablePath, args } = launchOptions();
  // The window starts blank, since Playwright can hang on a page that is loading while it connects.
  if (installed) args.push('--app=data:text/html,');
  return chromium.launchPersistentContext(folder, { executablePath, args, ...options });
}
