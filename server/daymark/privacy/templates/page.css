/* The colors are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --glow: #f3b07a5c;
  --surface: #ffffff;
  --input: #f3f1ec;
  --text: #1c1917;
  --secondary-text: #67615d;
  --primary: #c84e00;
  --on-primary: #ffffff;
  --accent: #a34200;
  --danger: #be123c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141210;
    --glow: #c868003d;
    --surface: #1f1c1a;
    --input: #2a2623;
    --text: #fafaf9;
    --secondary-text: #a8a29e;
    --primary: #f58a2e;
    --on-primary: #1c1917;
    --accent: #ff9a47;
    --danger: #fda4af;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: radial-gradient(circle 420px at 100% 0, var(--glow), transparent) var(--background);
  color: var(--text);
  font: 0.9375rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main,
form {
  display: grid;
  gap: 12px;
}

main {
  max-width: 480px;
  margin: auto;
  padding: 40px 20px;
}

form,
section {
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}

h2,
label {
  font-size: inherit;
  font-weight: 600;
}

p + h2 {
  margin-top: 14px;
}

p,
footer {
  color: var(--secondary-text);
}

a,
.brand {
  color: var(--accent);
  font-weight: 700;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  background: var(--input);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

:focus-visible {
  outline: 2px solid var(--primary);
}

button {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  outline-offset: 2px;
  cursor: pointer;
}

button.danger {
  background: var(--danger);
}

button.secondary {
  background: var(--input);
  color: var(--text);
}

button.plain {
  background: none;
  color: var(--accent);
}

#error {
  color: var(--danger);
}

#error:empty {
  display: none;
}
