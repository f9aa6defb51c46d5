import assert from 'node:assert/strict';

/** Each method resolves to `{status, body, headers}`. A `FormData` body is sent as multipart, any other as JSON. */
export function createHttpClient(backend, getAccessToken = () => null) {
  async function sendRequest(method, path, body) {
    const accessToken = getAccessToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(backend.url + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const isJsonResponse = response.headers.get('Content-Type')?.includes('json');
    const responseBody = isJsonResponse ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: responseBody, headers: response.headers };
  }

  return {
    get: (path, query) => sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
    upload(path, data, fields = {}) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', new Blob([data]), 'upload.png');
      return sendRequest('POST', path, form);
    },
  };
}

/** Resolves to the body of a request that a test's setup depends on. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  assert.ok(status < 300, `Setup request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}
