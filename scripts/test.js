import { appDir, install, root, run } from './workspace.js';

install(root);
install(appDir);
run('npm', ['run', 'lint']);
run('npm', ['run', 'test:server']);
run('npm', ['test'], { cwd: appDir });
