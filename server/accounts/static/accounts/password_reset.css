/* The colour values match the app's theme. */
:root {
  color-scheme: light dark;
  --background: #faf7f3;
  --surface: #ffffff;
  --on-surface: #241f2b;
  --on-surface-variant: #5c5661;
  --outline: #857f88;
  --outline-variant: #eae5e0;
  --primary: #0e5f72;
  --on-primary: #ffffff;
  --primary-container: #d4ebee;
  --tertiary: #93513a;
  --tertiary-container: #f8e9dd;
  --error: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1113;
    --surface: #181a1d;
    --on-surface: #e6e8ea;
    --on-surface-variant: #a8adb3;
    --outline: #7a8088;
    --outline-variant: #343940;
    --primary: #89c6cd;
    --on-primary: #07303a;
    --primary-container: #0a3a46;
    --tertiary: #e0a585;
    --tertiary-container: #3a2a20;
    --error: #f2938c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: linear-gradient(var(--primary-container), var(--background) 240px);
  color: var(--on-surface);
  font-family: Roboto, Helvetica, Arial, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.5;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 44px 24px;
  color: var(--primary);
  font-size: 2.125rem;
  font-weight: 700;
}

.logo {
  width: 52px;
}

main {
  flex: 1;
  padding: 32px 24px;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}

@media (min-width: 480px) {
  main {
    flex: none;
    width: 440px;
    margin: 0 auto 32px;
    border: 1px solid var(--outline-variant);
    border-radius: 24px;
  }
}

main svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.625rem;
  line-height: 1.25;
}

p {
  color: var(--on-surface-variant);
}

form {
  display: grid;
  gap: 16px;
  margin-top: 24px;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
}

label {
  font-weight: 500;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
  font-size: 1.0625rem;
}

input[aria-invalid] {
  border-color: var(--error);
}

input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

button {
  margin-top: 8px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.9375rem;
  font-weight: 500;
  cursor: pointer;
}

button:active {
  opacity: 0.85;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.error {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--error);
}

.error svg {
  width: 16px;
}

.status {
  padding: 16px 0;
  text-align: center;
}

.status svg {
  width: 72px;
  margin-bottom: 16px;
  padding: 18px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}

.status.warning svg {
  background: var(--tertiary-container);
  color: var(--tertiary);
}
