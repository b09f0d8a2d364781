import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildWeb, command, install, root } from './workspace.js';

install(root);
buildWeb();

// npm runs this in the package's folder. The database stays there, but a folder to follow is named
// from where the user stands.
process.env.DATA_DIR = path.resolve(root, process.env.DATA_DIR?.trim() || '.data');
process.chdir(process.env.INIT_CWD ?? '.');

// In this process, so that a signal to it reaches the server.
process.argv.splice(2, 0, 'serve');
await import(pathToFileURL(command));
