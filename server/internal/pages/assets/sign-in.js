// The token stays in the browser. Only the app's POST /auth/verify consumes it, so a mail scanner
// that opens this page does no harm.
const token = new URLSearchParams(window.location.hash.slice(1)).get('token');

if (token) {
  const appUrl = `nightpin://sign-in?${new URLSearchParams({ token })}`;
  document.getElementById('open-app').href = appUrl;
  document.getElementById('complete-link').hidden = false;
  // A desktop browser has no app to open, and would show an error.
  if (window.matchMedia('(pointer: coarse)').matches) {
    window.addEventListener('load', () => window.location.assign(appUrl));
  }
} else {
  document.getElementById('incomplete-link').hidden = false;
}
