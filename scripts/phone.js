import { appDir, expo, install, root, serveInBackground } from './workspace.js';

install(root);
install(appDir);
serveInBackground({ HOST: '0.0.0.0' });
expo(['start', '--lan', '--go']);
