import { CHECKS } from '../../../../common/books/checks';

/** The `{ key, count }` of each check in a reply. A newer server may have others, which this app has no words for. */
export const checksIn = ({ items }) => items.filter(({ key }) => key in CHECKS);

export const findingCount = (body) => checksIn(body).reduce((sum, { count }) => sum + count, 0);
