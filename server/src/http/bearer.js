import { sessionExpired } from '../services/accounts/tokens.js';

export function bearerToken(request) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
  if (!token) throw sessionExpired();
  return token;
}
