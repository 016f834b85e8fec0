import { API_PREFIX } from '@rental/contract';
import { fetchPath } from '@rental/server/testing/factories/documents';

// Node refuses a longer URL before any route sees it.
const MAX_PARAMETER_LENGTH = 3000;
const RAW_JSON_PLACEHOLDER = 'raw-json-placeholder';

/** JSON text that `JSON.stringify` cannot produce. */
export class RawJson {
  constructor(text) {
    this.text = text;
  }
}

/** Returns the method, the path and the JSON Schema of the whole input of each route, from /openapi.json. */
export async function fetchOperations() {
  const { paths } = await (await fetchPath('/openapi.json')).json();
  const operations = {};
  for (const [path, operationsByMethod] of Object.entries(paths)) {
    for (const [method, { operationId, parameters = [], requestBody }] of Object.entries(operationsByMethod)) {
      const properties = {
        ...Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
        ...requestBody?.content['application/json'].schema.properties,
      };
      operations[operationId] = { method: method.toUpperCase(), path, schema: { type: 'object', properties } };
    }
  }
  return operations;
}

export function serializeJson(input) {
  let rawText;
  const text = JSON.stringify(input ?? null, (_key, value) => {
    if (value instanceof RawJson) {
      rawText = value.text;
      return RAW_JSON_PLACEHOLDER;
    }
    return value;
  });
  return text.replace(`"${RAW_JSON_PLACEHOLDER}"`, () => rawText);
}

/** `encodeURIComponent` throws on a lone surrogate, so this writes its bytes directly. */
function encodeParameter(value) {
  const text = typeof value === 'string' ? value : serializeJson(value);
  return encodeURIComponent(text.slice(0, MAX_PARAMETER_LENGTH).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

function encodeQuery(input) {
  const entries = Object.entries(input).flatMap(([name, value]) =>
    Array.isArray(value) ? value.map((item, index) => [`${name}[${index}]`, item]) : [[name, value]],
  );
  return entries
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${encodeParameter(name)}=${encodeParameter(value)}`)
    .join('&');
}

/** Sends `input` as it is. The typed client would refuse or repair much of it. */
export async function sendInput({ method, path }, caller, input = {}) {
  const fields = { ...input };
  const filledPath = path.replaceAll(/\{(\w+)\}/g, (_match, name) => {
    delete fields[name];
    return encodeParameter(input[name]);
  });
  const headers = { authorization: `Bearer ${caller.tokens.accessToken}`, 'content-type': 'application/json' };
  const response = await (method === 'GET'
    ? fetchPath(`${API_PREFIX}${filledPath}?${encodeQuery(fields)}`, { headers })
    : fetchPath(API_PREFIX + filledPath, { method, headers, body: serializeJson(fields) }));
  await response.arrayBuffer();
  return response;
}
