import { general } from './general';
import { records } from './records';
import { reports } from './reports';

export const en = { ...general, ...records, ...reports };
