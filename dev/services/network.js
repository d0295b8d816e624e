const offlineCheckbox = document.getElementById('offline');

/** Follows the browser's connection and the panel's "Simulate no signal" checkbox. */
export const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () =>
      listener(navigator.onLine && !offlineCheckbox.checked);
    window.addEventListener('online', notifyListener, controller);
    window.addEventListener('offline', notifyListener, controller);
    offlineCheckbox.addEventListener('change', notifyListener, controller);
    notifyListener();
    return () => controller.abort();
  },
};
