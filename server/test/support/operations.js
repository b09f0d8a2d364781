/** Every operation in the server's OpenAPI document, as `{ method, path, parameters, ... }`. */
export async function listOperations(server) {
  const { body } = await server.get('/openapi.json');
  return Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      parameters: [],
      ...operation,
    })),
  );
}

/** Sets of values with which an operation succeeds on a company: one for each value of a required choice. */
export async function validValues(server, { path, parameters }, companyId) {
  const table = path.split('/')[1];
  let variants = [{}];
  for (const { name, schema } of parameters.filter(({ required }) => required)) {
    let choices = schema.enum ?? [companyId];
    if (name === 'id' && table !== 'companies') {
      const [record] = await server.sql(`select id from ${table} where company_id = $1 limit 1`, [companyId]);
      choices = [record.id];
    }
    variants = variants.flatMap((values) => choices.map((choice) => ({ ...values, [name]: choice })));
  }
  return variants;
}

/** Values that the path does not take go into the query string. */
export function urlOf({ path }, values) {
  const query = new URLSearchParams(Object.entries(values).filter(([name]) => !path.includes(`{${name}}`)));
  return `${path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(values[name]))}?${query}`;
}
