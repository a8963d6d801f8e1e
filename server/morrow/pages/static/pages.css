:root {
  color-scheme: light dark;
  --background-top: #3e4260;
  --background-bottom: #2e3250;
  --background-text: #ffffff;
  --background-muted: #c9cbe0;
  --panel: rgb(255 255 255 / 9%);
  --accent: #ffead7;
  --accent-text: #23263f;
  --card: #ffffff;
  --inset: #f4f3f8;
  --text: #1d1f33;
  --muted: #62657d;
  --button: #3e4260;
  --button-text: #ffffff;
  --error: #bf1d2c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background-top: #1a1c2e;
    --background-bottom: #0c0d16;
    --card: #22243a;
    --inset: #2e3049;
    --text: #ffffff;
    --muted: #aeb0c8;
    --button: #ffead7;
    --button-text: #23263f;
    --error: #ff8a8a;
  }
}

* {
  box-sizing: border-box;
}

html {
  min-height: 100%;
  background: var(--background-bottom) linear-gradient(var(--background-top), var(--background-bottom));
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 24px 16px 32px;
  color: var(--background-text);
  font: 500 1rem/1.5 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 3px solid var(--muted);
  outline-offset: 2px;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--accent);
  font-size: 1.25rem;
  font-weight: 800;
}

h1 {
  margin: 32px 0 8px;
  font-size: 2rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.lead {
  margin: 0 0 24px;
  color: var(--background-muted);
  font-size: 1.0625rem;
}

.card {
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--card);
  color: var(--text);
}

.card.accent {
  background: var(--accent);
  color: var(--accent-text);
}

.card.translucent {
  background: var(--panel);
  color: var(--background-text);
}

.card > * {
  margin: 0;
}

.card > * + * {
  margin-top: 12px;
}

h2 {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.25;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

dt,
label {
  display: block;
  font-weight: 700;
}

dd {
  margin: 2px 0 0;
  color: var(--muted);
}

dd + dt {
  margin-top: 12px;
}

input,
button {
  display: block;
  width: 100%;
  min-height: 56px;
  padding: 8px 16px;
  border-radius: 18px;
  font: inherit;
  font-size: 1.0625rem;
}

input {
  border: 1px solid var(--muted);
  background: var(--inset);
  color: var(--text);
}

input.code {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: 0.25em;
  text-align: center;
}

input[aria-invalid] {
  border: 2px solid var(--error);
}

.error {
  color: var(--error);
  font-weight: 600;
}

button {
  border: 0;
  background: var(--button);
  color: var(--button-text);
  font-weight: 700;
  cursor: pointer;
}

button.destructive {
  background: var(--error);
  color: var(--card);
}

button.secondary {
  background: var(--inset);
  color: var(--text);
}

button:active {
  opacity: 0.8;
}

footer {
  margin-top: 24px;
  color: var(--background-muted);
  font-size: 0.8125rem;
  text-align: center;
}

nav a {
  display: inline-block;
  padding: 12px;
  color: var(--background-text);
  font-size: 0.9375rem;
  font-weight: 700;
  text-decoration: none;
}
