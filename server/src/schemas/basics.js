import { STATUS_BY_CODE } from '../../../common/books/errors.js';
import { UUID_PATTERN } from '../../../common/books/ids.js';

export const text = { type: 'string' };
export const uuid = { type: 'string', format: 'uuid', pattern: UUID_PATTERN.source };

export const object = (properties) => ({ type: 'object', required: Object.keys(properties), properties });
export const nullable = (schema) => ({ ...schema, nullable: true });

export const refusal = {
  description: 'A refusal or failure',
  ...object({ code: { ...text, enum: Object.keys(STATUS_BY_CODE) }, message: text }),
};

/** A route's `response`: its own reply, and the one shape that every error takes. */
export const replies = (ok, status = 200) => ({ [status]: ok, '4xx': refusal, '5xx': refusal });
