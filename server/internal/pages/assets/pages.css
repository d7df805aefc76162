@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('bricolage-grotesque-800.ttf');
}

:root {
  color-scheme: dark;
  --background: #0a0a0f;
  --card-background: #17161e;
  --border: rgb(255 255 255 / 10%);
  --text: #f5f4f8;
  --text-muted: #a3a1b0;
  --accent: #d4ff3f;
}

body {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text-muted);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.6;
  overflow-wrap: break-word;
}

header,
h1,
h2 {
  color: var(--text);
  font-family: 'Bricolage Grotesque', system-ui, sans-serif;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.05;
}

header {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 20px 0;
  font-size: 1.375rem;
}

main {
  flex: 1;
  padding: 24px 0 48px;
}

h1 {
  margin: 0;
  font-size: clamp(2.125rem, 10vw, 3.25rem);
  text-wrap: balance;
}

h2 {
  margin: 40px 0 0;
  font-size: 1.3125rem;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a,
::marker {
  color: var(--accent);
}

a:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 3px;
}

ul,
ol {
  margin: 12px 0 0;
  padding-left: 1.25em;
}

li + li {
  margin-top: 8px;
}

p {
  margin: 12px 0 0;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 8px 0 16px;
  border-top: 1px solid var(--border);
  font-size: 0.8125rem;
}

footer a {
  padding: 12px 6px;
  color: inherit;
  text-decoration: none;
}

.lead {
  font-size: 1.125rem;
}

.card {
  margin-top: 28px;
  padding: 24px 20px;
  border-radius: 20px;
  background: var(--card-background);
}

.card h2 {
  margin: 0;
}

.button {
  display: block;
  margin-top: 24px;
  padding: 13px 24px;
  border-radius: 27px;
  background: var(--accent);
  color: var(--background);
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 28px;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}

.sign-in {
  align-content: center;
  width: 100%;
  max-width: 24rem;
  margin: 0 auto;
  padding-top: 0;
  text-align: center;
}

.rings {
  display: grid;
  place-items: center;
  height: min(280px, 32vh);
  aspect-ratio: 1;
  margin: 0 auto 16px;
  background:
    radial-gradient(closest-side, transparent 30%, var(--background)),
    repeating-radial-gradient(
      rgb(212 255 63 / 7%) 0 27px,
      rgb(212 255 63 / 35%) 28px 28.5px,
      rgb(212 255 63 / 7%) 29.5px
    );
}

.hint {
  margin-top: 20px;
  font-size: 0.875rem;
}
