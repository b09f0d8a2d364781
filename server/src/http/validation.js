import { ApiError } from '../errors.js';

export const AJV_OPTIONS = {
  // Without 'array', so that a one-item list does not pass for its item.
  customOptions: { coerceTypes: true },
};

function describeRule({ keyword, params, message }, schema) {
  if (keyword === 'required') return 'is required';
  if (keyword === 'enum') return `must be one of ${params.allowedValues.join(', ')}`;
  if (schema?.format === 'uuid') return 'must be a UUID';
  if (schema?.format === 'date') return 'must be a real date, written YYYY-MM-DD';
  if (keyword === 'pattern') return 'is not in the expected form';
  return message.replace('NOT', 'not');
}

/** Words a failed schema check so that it names the parameter. */
export function describeValidation(request, { validation: [failure], validationContext: part }) {
  const name = failure.params.missingProperty ?? failure.instancePath.split('/')[1];
  if (!name) return `${part} must be a JSON object`;
  const rule = describeRule(failure, request.routeOptions.schema[part].properties[name]);
  // A body may hold a password, so its values are never repeated.
  const value = { params: request.params, querystring: request.query }[part]?.[name];
  return value === undefined ? `${name} ${rule}` : `${name} ${rule} (got "${String(value).slice(0, 40)}")`;
}

/** Refuses what no schema expresses well and PostgreSQL would fail on. */
export async function guardParameters(request) {
  const queryFields = request.routeOptions.schema.querystring?.properties;
  for (const [name, value] of [...Object.entries(request.params), ...Object.entries(request.query)]) {
    if (Array.isArray(value)) throw new ApiError('invalid_request', `${name} must be given only once`);
    if (value.includes('\0')) throw new ApiError('invalid_request', `${name} must not contain a NUL byte`);
    // Ajv would turn "Infinity" into a number that skips the schema's maximum.
    if (queryFields?.[name]?.type === 'integer' && !/^\d{1,15}$/.test(value)) {
      throw new ApiError('invalid_request', `${name} must be a whole number, of 15 digits at most`);
    }
  }
}
