/** Runs in the page before the app, and counts what IndexedDB has yet to finish. */
export function installStorageSpy() {
  window.storageJobs = 0;
  function watch(owner, method, endings) {
    const original = owner[method];
    owner[method] = function (...args) {
      const job = original.apply(this, args);
      window.storageJobs++;
      for (const ending of endings) job.addEventListener(ending, () => window.storageJobs--);
      return job;
    };
  }
  watch(IDBFactory.prototype, 'open', ['success', 'error']);
  watch(IDBDatabase.prototype, 'transaction', ['complete', 'abort']);
}
