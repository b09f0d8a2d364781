import { fieldCopyKey } from './books/columns.js';
import { FIELDS } from './books/fields.js';
import { filterCopyKey } from './reports/filters.js';
import { DECLARATIONS, layoutOf, variantsOf } from './reports/layout.js';

function entriesOf(key, { title, choices = {} }) {
  const choiceEntries = Object.entries(choices).map(([value, words]) => [`${key}.${value}`, words]);
  return title ? [[key, title], ...choiceEntries] : [];
}

const layouts = Object.keys(DECLARATIONS).flatMap((name) =>
  variantsOf(name).map((params) => layoutOf(name, params)),
);

/**
 * The English that the server's files share with the app, by key. The app's English copy takes it in,
 * and another language translates the same keys.
 */
export const declaredCopy = Object.fromEntries([
  ...Object.entries(FIELDS).flatMap(([name, field]) => entriesOf(fieldCopyKey(name), field)),
  ...layouts.map(({ titleKey, title }) => [titleKey, title]),
  ...layouts
    .flatMap(({ filters }) => filters)
    .flatMap((filter) => entriesOf(filterCopyKey(filter.name), filter)),
]);
