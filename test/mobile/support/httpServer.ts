import { once } from 'node:events';
import { createServer } from 'node:http';

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Serves `handleRequest` on loopback until the test ends, and resolves to its URL. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  openServers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

export function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
