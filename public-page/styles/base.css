:root {
  --font-condensed: 'Barlow Semi Condensed', Inter, system-ui, sans-serif;
  --column-width: 560px;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

ul {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

[tabindex='-1']:focus {
  outline: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.content {
  display: grid;
  gap: var(--space-md);
  max-width: var(--column-width);
  margin: 0 auto;
  padding: var(--space-md) var(--space-lg) 0;
}

@media (min-width: 900px) {
  .content {
    padding-top: var(--space-xxl);
  }

  .content:not(.content-narrow) {
    grid-template: auto 1fr / 1fr 400px;
    gap: var(--space-lg) var(--space-xxl);
    align-items: start;
    max-width: 1020px;
  }

  .content-lead {
    position: sticky;
    top: var(--space-xxl);
    grid-row: span 2;
  }
}

.card {
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: 0 3px 12px rgb(15 27 51 / 6%);
}

.stack {
  display: grid;
  gap: var(--space-md);
}

.heading {
  font: 700 1.4375rem/1.22 var(--font-condensed);
}

.muted {
  color: var(--text-muted);
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  min-height: 52px;
  padding: var(--space-sm) var(--space-lg);
  border: 0;
  border-radius: var(--radius-button);
  background: var(--primary);
  color: var(--on-fill);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  cursor: pointer;
}

.button:active {
  transform: scale(0.97);
}

.button:disabled {
  opacity: 0.7;
  cursor: progress;
}

.button-tinted {
  background: var(--primary-tint);
  color: var(--primary-text);
}

.button-plain {
  min-height: 44px;
  background: none;
  color: var(--primary-text);
}

.footer {
  padding: var(--space-xs) var(--space-lg) calc(var(--space-lg) + env(safe-area-inset-bottom));
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.footer a {
  display: inline-block;
  color: inherit;
  font-weight: 700;
  line-height: 44px;
  text-underline-offset: 3px;
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  .answer span {
    transition: transform 0.12s;
  }
}
