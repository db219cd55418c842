import type * as Phone from './appUpdates';

/** The service worker's downloads must not compete with the first screen's. */
const HEAD_START_MS = 1000;

export const waitForUpdate: typeof Phone.waitForUpdate = async () => {
  if (__DEV__ || !('serviceWorker' in navigator)) return null;
  await new Promise((resume) => setTimeout(resume, HEAD_START_MS));
  const registration = await navigator.serviceWorker.register('sw.js');
  // The new version waits until the owner asks for it or closes the app, so no form is lost.
  await new Promise<void>((ready) => {
    const check = (): void => {
      if (registration.waiting && navigator.serviceWorker.controller) ready();
      registration.installing?.addEventListener('statechange', check, { once: true });
    };
    registration.addEventListener('updatefound', check);
    check();
  });
  return () => {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  };
};
