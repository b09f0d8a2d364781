import { pathToFileURL } from 'node:url';
import { buildWeb, command, install, root } from './workspace.js';

install(root);
buildWeb();
// In this process, so that a signal to it reaches the server.
await import(pathToFileURL(command));
