import { buildWeb } from './workspace.js';

buildWeb();
