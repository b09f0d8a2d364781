import { useRef } from 'react';
import { PLAIN_LISTS } from '../../../../common/reports/lists';
import Segments from '../../components/controls/Segments';
import { periodParamsIn } from '../../hooks/usePeriod';
import { oneOf, useRouteParams } from '../../hooks/useRouteParams';
import { optionsOf } from '../../utils/text';
import VoucherList from '../vouchers/VoucherList';
import RecordList from './RecordList';

const LISTS = [...PLAIN_LISTS, 'vouchers'];

export default function TransactionsScreen({ navigation }) {
  const [params] = useRouteParams();
  const list = oneOf(LISTS, params.list, 'trips');
  const paramsByList = useRef({});

  // The lists share the period, and each keeps its own search and filters while another is visited.
  function show(next) {
    paramsByList.current[list] = params;
    navigation.replaceParams({ ...paramsByList.current[next], ...periodParamsIn(params), list: next });
  }

  const switcher = <Segments options={optionsOf('list', LISTS)} value={list} onChange={show} />;
  const leadsTo = LISTS.filter((name) => name !== list).map((name) => [
    'list',
    { name, ...periodParamsIn(params) },
  ]);
  if (list === 'vouchers') return <VoucherList switcher={switcher} leadsTo={leadsTo} />;
  return <RecordList key={list} name={list} switcher={switcher} leadsTo={leadsTo} />;
}
