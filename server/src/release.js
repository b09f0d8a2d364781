import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('../../', import.meta.url);

export const { version, description } = JSON.parse(readFileSync(new URL('package.json', root)));
export const WEB_DIR = fileURLToPath(new URL('web', root));
