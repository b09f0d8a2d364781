import { inEnglish } from '../../../../common/exports/copy';
import { foldText } from '../../../../common/text';

/** A payee's page for a `period`, which is two dates or a preset. `label` is its title until it loads. */
export const payeeLink = ({ key, label }, period) => ['payee', { payee: key, label, ...period }];

/** The API gathers vouchers with no payee under one label, but they may be different people's. */
export const isPayeeName = (name) => Boolean(name) && name !== inEnglish('export.blank');

/**
 * Whether a line stands for one payee and counts all their records, and so has the figures of their page.
 * A filter, or a search for anything but their name, leaves some out.
 */
export function isWholePayee({ label }, { narrowedBy, params }) {
  return isPayeeName(label) && narrowedBy.length === 0 && foldText(label).includes(foldText(params.q ?? ''));
}
