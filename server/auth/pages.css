/* The colours of src/theme/palettes.js, which the server may not import. */
:root {
  color-scheme: light dark;
  --page: #f5f5f5;
  --card: #ffffff;
  --text: #333333;
  --muted: #666666;
  --outline: #8a8a8a;
  --brand: #2e7d32;
  --on-brand: #ffffff;
  --danger: #b71c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #121512;
    --card: #1d211d;
    --text: #ecefec;
    --muted: #a9b1a9;
    --outline: #7c857c;
    --brand: #81c784;
    --on-brand: #0c2410;
    --danger: #ffb4ab;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  min-height: 100dvh;
  place-items: center;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
}

main {
  width: 100%;
  max-width: 400px;
}

.wordmark {
  margin-bottom: 16px;
  color: var(--brand);
  font-size: 1.5rem;
  font-weight: 700;
  text-align: center;
}

.card {
  padding: 20px 16px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 2px rgb(0 0 0 / 10%);
}

h1 {
  font-size: 1.25rem;
}

.note,
.problem {
  margin-top: 4px;
  color: var(--muted);
  font-size: 0.875rem;
}

.problem {
  color: var(--danger);
}

label {
  display: block;
  margin: 16px 0 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

button {
  margin-top: 24px;
  border: 0;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid]:focus-visible {
  outline-color: var(--danger);
}
