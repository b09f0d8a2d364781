import { useState } from 'react';
import { usePeriod } from '../../hooks/usePeriod';
import VoucherList from './VoucherList';

/** The vouchers behind one summary line. Its range is its own, so the summary stays as it was. */
export default function VoucherLineScreen({ route }) {
  const { range, ...line } = route.params;
  return <VoucherList {...line} period={usePeriod(useState(range))} />;
}
