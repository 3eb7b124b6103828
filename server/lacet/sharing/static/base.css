@font-face {
  font-family: Barlow;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/barlow-500.ttf');
}

@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/barlow-600.ttf');
}

@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/barlow-condensed-700.ttf');
}

:root {
  --background: #f7f7f4;
  --surface: #fff;
  --surface-muted: #eff0ec;
  --border: #dfe1dc;
  --text: #141714;
  --text-secondary: #4f5752;
  --text-caption: #656d67;
  --accent: #b4532a;
  --accent-text: #9a4522;
  --accent-tint: #f7e9e1;
  --error-text: #b3261e;
  --error-tint: #fde9e7;
  --route: #e2500f;
  --display-font: 'Barlow Condensed', sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e100f;
    --surface: #181b19;
    --surface-muted: #232825;
    --border: #343a35;
    --text: #f5f6f3;
    --text-secondary: #c4cac5;
    --text-caption: #a4ada6;
    --accent-text: #eba581;
    --accent-tint: #3a2318;
    --error-text: #f0a19a;
    --error-tint: #351816;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 640px;
  min-height: 100dvh;
  margin-inline: auto;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.4 Barlow,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font: 700 2.25rem/1.1 var(--display-font);
}

footer {
  margin-top: auto;
  padding: 24px 32px 32px;
  color: var(--text-caption);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  font: 700 1.75rem/1 var(--display-font);
}

@media (min-width: 900px) {
  body {
    max-width: 1240px;
    padding-inline: 32px;
  }

  h1 {
    font-size: 2.75rem;
  }

  .brand {
    padding: 24px 0;
  }
}
