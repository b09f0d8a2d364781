import { declaredCopy } from '../../../../common/copy';
import { account } from './account';
import { dashboard } from './dashboard';
import { general } from './general';
import { records } from './records';
import { reports } from './reports';
import { sharing } from './sharing';
import { states } from './states';
import { vouchers } from './vouchers';

export const en = {
  ...declaredCopy,
  ...account,
  ...dashboard,
  ...general,
  ...records,
  ...reports,
  ...sharing,
  ...states,
  ...vouchers,
};
