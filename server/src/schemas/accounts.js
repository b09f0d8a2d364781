import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../../common/limits.js';
import { ROLES } from '../services/accounts/memberships.js';
import { nullable, object, text, uuid } from './basics.js';

const filled = (maxLength) => ({ ...text, minLength: 1, maxLength });
const month = { type: 'integer', minimum: 1, maximum: 12 };
const support = nullable(object({ email: text, phone: text, phones: { type: 'array', items: text } }));

export const loginRequest = object({
  identifier: { ...filled(320), description: 'An email address or a phone number' },
  password: filled(MAX_PASSWORD_LENGTH),
});

export const passwordRequest = object({
  current_password: filled(MAX_PASSWORD_LENGTH),
  new_password: { ...text, minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
});

export const refreshRequest = object({ refresh_token: filled(256) });

export const signInReply = object({
  token: text,
  refresh_token: text,
  user: object({ id: uuid, identifier: text, display_name: text }),
});

export const companyList = object({
  items: {
    type: 'array',
    items: object({ id: uuid, name: text, role: { ...text, enum: ROLES }, fy_start_month: month }),
  },
  time_zone: text,
  support,
});

export const companyProfile = object({
  id: uuid,
  name: text,
  gstin: nullable(text),
  pan: nullable(text),
  address: text,
  phone: text,
  email: text,
  fy_start_month: month,
  support,
});
