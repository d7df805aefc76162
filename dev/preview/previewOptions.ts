/** Reads `name` from the query string, and keeps it in localStorage for later page loads. */
function readOption(name: string): string | null {
  const storageKey = `preview.${name}`;
  const value = new URLSearchParams(window.location.search).get(name);
  if (value !== null) {
    localStorage.setItem(storageKey, value);
  }
  return localStorage.getItem(storageKey);
}

export const previewOptions = {
  /** Playwright points an exported preview at its own server through localStorage. */
  apiUrl:
    localStorage.getItem('preview.apiUrl') ||
    process.env.EXPO_PUBLIC_API_URL ||
    `http://${window.location.hostname}:8080`,
  /** `?safeAreas=on` reserves the space of a phone's status bar and home indicator. */
  hasSafeAreas: readOption('safeAreas') === 'on',
  /** `?map=off` behaves like an Android build without a Google Maps key. */
  isMapAvailable: readOption('map') !== 'off',
};
