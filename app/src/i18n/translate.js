import { formatNumber } from '../../../common/format';
import { en } from './en';

export function t(key, values) {
  if (!(key in en)) throw new Error(`There is no copy for ${key}`);
  return en[key].replace(/\{(\w+)\}/g, (placeholder, name) => values[name]);
}

/** The singular or plural form of `key`, with `{count}` filled in. */
export const plural = (key, count, values) =>
  t(`${key}.${count === 1 ? 'one' : 'other'}`, { ...values, count: formatNumber(count) });
