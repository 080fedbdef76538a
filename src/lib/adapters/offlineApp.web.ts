const isSettled = (worker: ServiceWorker) => worker.state === 'activated' || worker.state === 'redundant';

/** Installs the service worker, and resolves once it holds the app. Over plain HTTP a browser allows none. */
export async function keepAppOffline(): Promise<void> {
  const registration = await navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  const worker = registration?.installing ?? registration?.waiting;
  while (worker && !isSettled(worker)) {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
}
