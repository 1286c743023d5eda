import workerUrl from './fileWorker?worker&url';

/** Gives stored files a URI that images and the map can load, as `file://` does on a phone. */
export async function registerFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register(workerUrl, { scope: '/', type: 'module' });
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise(resolve => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}
