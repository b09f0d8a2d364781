async function readBody(response) {
  // Not response.text(), which would drop a CSV's byte-order mark.
  const text = Buffer.from(await response.arrayBuffer()).toString();
  return text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
}

/** Calls the server at `url`. Each call gives `{ status, headers, body }`, with JSON parsed. */
export function createClient(url) {
  async function request(path, { token, json, headers, ...options } = {}) {
    const response = await fetch(url + path, {
      ...(json !== undefined && { method: 'POST', body: JSON.stringify(json) }),
      ...options,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const body = await readBody(response);
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }

  /** `from` is the caller's address, as a local proxy would forward it. */
  const login = (identifier, password, from) =>
    request('/auth/login', { json: { identifier, password }, headers: from && { 'x-forwarded-for': from } });

  return {
    url,
    request,
    login,
    get: (path, token) => request(path, { token }),
    refresh: (refreshToken) => request('/auth/refresh', { json: { refresh_token: refreshToken } }),
    logout: (token) => request('/auth/logout', { method: 'POST', token }),
    async signIn(identifier, password) {
      const { status, body } = await login(identifier, password);
      if (status !== 200) throw new Error(`Could not sign in as ${identifier}: ${body.message}`);
      return body;
    },
  };
}
