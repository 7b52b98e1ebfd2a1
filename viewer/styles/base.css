/* `swap` shows the text in the system font until the files have loaded. */
@font-face {
  font-family: 'Weekglass Sans';
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/WeekglassSans-Medium.woff2');
}

@font-face {
  font-family: 'Weekglass Sans';
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/WeekglassSans-Bold.woff2');
}

:root {
  --background: var(--light-background);
  --surface: var(--light-surface);
  --sheet: var(--light-sheet);
  --line: var(--light-line);
  --control: var(--light-control);
  --text: var(--light-text);
  --text-secondary: var(--light-textSecondary);
  --accent: var(--light-accent);
  --on-accent: var(--light-onAccent);
  --accent-surface: var(--light-accentSurface);
  --page-margin: 16px;
  --viewport-height: 100vh;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

/* On a phone, `vh` includes the area behind the browser's toolbars. */
@supports (height: 100svh) {
  :root {
    --viewport-height: 100svh;
  }
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: var(--dark-background);
    --surface: var(--dark-surface);
    --sheet: var(--dark-sheet);
    --line: var(--dark-line);
    --control: var(--dark-control);
    --text: var(--dark-text);
    --text-secondary: var(--dark-textSecondary);
    --accent: var(--dark-accent);
    --on-accent: var(--dark-onAccent);
    --accent-surface: var(--dark-accentSurface);
  }
}

@media screen and (min-width: 720px) {
  :root {
    --page-margin: 32px;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 1080px;
  min-height: var(--viewport-height);
  margin: 0 auto;
  padding: 0 var(--page-margin);
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.375 'Weekglass Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.27;
}

h2 {
  font-size: 1.1875rem;
}

h3 {
  font-size: 0.9375rem;
}

b {
  font-weight: 700;
}

button {
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

svg {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.secondary-text,
.caption {
  color: var(--text-secondary);
}

.caption {
  font-size: 0.8125em;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 0;
}

.brand {
  padding-left: 34px;
  background: url('../../assets/icon.svg') left center / 26px no-repeat;
  font-weight: 700;
  line-height: 26px;
}
