import { foldText } from '../../../../common/text';

/** A payee's page for a `period`, which is two dates or a preset. `label` is its title until it loads. */
export const payeeLink = ({ key, label }, period) => ['payee', { payee: key, label, ...period }];

/**
 * Whether a line stands for one payee and counts all their records, and so has the figures of their page.
 * A filter, or a search for anything but their name, leaves some out. Blank payees may be different people.
 */
export function isWholePayee({ label }, { narrowedBy, params }) {
  const name = foldText(label);

  return name !== '' && narrowedBy.length === 0 && name.includes(foldText(params.q ?? ''));
}
