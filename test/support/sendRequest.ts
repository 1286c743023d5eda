interface RequestOptions {
  token?: string | null;
  /** Sent as JSON, unless it is a form. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Sends `<METHOD> <path>` without the app's client, for tests of statuses and headers. */
export async function sendRequest(
  apiUrl: string,
  requestLine: string,
  { token, body, headers }: RequestOptions = {},
) {
  const [method, path] = requestLine.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(apiUrl + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJsonBody = response.headers.get('Content-Type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: hasJsonBody ? JSON.parse(bytes.toString()) : undefined,
  };
}
