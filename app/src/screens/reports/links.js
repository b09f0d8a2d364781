import { drillParams } from '../../../../common/reports/layout';

/** Where the records that add up to a summary line or a group are listed, under the name `label`. */
export const drillLink = ({ name, params }, { drill, label }) => [
  'report',
  { name, ...drillParams(name, params, drill), label },
];
