import { declaredCopy } from '../../../../common/copy';
import { account } from './account';
import { booksCheck } from './booksCheck';
import { dashboard } from './dashboard';
import { filters } from './filters';
import { find } from './find';
import { general } from './general';
import { owners } from './owners';
import { records } from './records';
import { reports } from './reports';
import { sharing } from './sharing';
import { states } from './states';
import { vouchers } from './vouchers';

export const en = {
  ...declaredCopy,
  ...account,
  ...booksCheck,
  ...dashboard,
  ...filters,
  ...find,
  ...general,
  ...owners,
  ...records,
  ...reports,
  ...sharing,
  ...states,
  ...vouchers,
};
