import { FILE_CACHE_NAME, FILE_PATH_PREFIX } from './fileCache';

// TypeScript's WebWorker library cannot be loaded beside DOM, so the parts in use are declared here.
interface FetchEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'fetch', listener: (event: FetchEvent) => void): void;
  addEventListener(type: 'install' | 'message', listener: () => void): void;
};

async function readFile(path: string): Promise<Response> {
  const response = await caches.match(path, { cacheName: FILE_CACHE_NAME });
  return response ?? new Response(null, { status: 404 });
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('message', () => void self.clients.claim());
self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(FILE_PATH_PREFIX)) event.respondWith(readFile(pathname));
});
