import { EXPORT_FORMATS } from '../../../../common/exports/formats.js';
import { MAX_PAGE_SIZE, MAX_SEARCH_LENGTH, PAGE_SIZE } from '../../../../common/limits.js';
import { DECLARATIONS, layoutOf } from '../../../../common/reports/layout.js';
import { text, uuid } from '../basics.js';
import { object } from './fields.js';

const MAX_PAGE = 1000000;

export const oneOf = (...values) => ({ ...text, enum: values });
const freeText = (description, maxLength) => ({ ...text, maxLength, description });

export const RANGE = {
  from: freeText('First day, as YYYY-MM-DD. Without from and to, the range is the current month.', 40),
  to: freeText('Last day, as YYYY-MM-DD', 40),
};

export const SEARCH = {
  q: freeText(`Text to find, ignoring case: ${MAX_SEARCH_LENGTH} characters at most once trimmed`, 1000),
  match: { ...oneOf('loose'), description: 'Also find the words of q in any order, or q as an amount' },
};

export const PAGING = {
  page: { type: 'integer', minimum: 1, maximum: MAX_PAGE, default: 1 },
  page_size: { type: 'integer', minimum: 1, maximum: MAX_PAGE_SIZE, default: PAGE_SIZE },
};

export const keyOrName = { ...freeText('Its key, or its name', 200), minLength: 1 };

function filterSchema({ kind, choices }) {
  if (kind === 'choice') return oneOf(...Object.keys(choices));
  return kind === 'id' ? uuid : keyOrName;
}

function ownParameters(name) {
  const { filters, sorts, parameters } = layoutOf(name);
  const schemas = {
    ...Object.fromEntries(filters.map((filter) => [filter.name, filterSchema(filter)])),
    by: oneOf(...Object.keys(DECLARATIONS[name].by ?? {})),
    drill: freeText("A summary line's drill key, for the records behind it", 100),
    rows: { ...oneOf('none'), description: 'The groups without their rows' },
    group: { ...uuid, description: "One group's key" },
    sort: { ...oneOf(...sorts.flatMap((by) => [by, `-${by}`])), description: 'A minus makes it fall' },
  };
  return parameters.map((parameter) => [parameter, schemas[parameter]]);
}

/** The query of a route that serves the reports or lists `names`: whatever any one of them takes. */
export function listingQuery(...names) {
  const properties = {
    ...RANGE,
    ...SEARCH,
    ...PAGING,
    format: oneOf('json', ...Object.keys(EXPORT_FORMATS)),
  };
  for (const [parameter, schema] of names.flatMap(ownParameters)) {
    const earlierValues = properties[parameter]?.enum ?? [];
    properties[parameter] = schema.enum
      ? { ...schema, enum: [...new Set([...earlierValues, ...schema.enum])] }
      : schema;
  }
  return object(properties);
}
