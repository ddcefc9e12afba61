*,
*::before,
*::after {
  box-sizing: border-box;
}

:root {
  --header-height: 56px;
  --tab-bar-height: calc(56px + env(safe-area-inset-bottom));
  --page-margin: var(--space-md);
  --hairline: inset 0 0 0 1px var(--color-swatch-hairline);
  scroll-padding: calc(var(--header-height) + 60px) 0 var(--tab-bar-height);
}

@media (min-width: 720px) {
  :root {
    --header-height: 68px;
    --tab-bar-height: 0px;
    --page-margin: var(--space-xxl);
  }
}

body {
  margin: 0;
  /* A permanent scrollbar keeps short and long pages at one width. */
  overflow-y: scroll;
  background: var(--color-surface);
  color: var(--color-text);
  font: var(--font-body);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

@media (pointer: coarse) {
  body:has(dialog[open]) {
    overflow: hidden;
  }
}

h1,
h2,
h3,
p,
ul,
fieldset {
  margin: 0;
}
h1 {
  font: var(--font-title);
  letter-spacing: -0.025em;
}
h2 {
  font: var(--font-heading);
  letter-spacing: -0.015em;
}
h3 {
  font: var(--font-body);
  font-weight: 600;
}
p {
  text-wrap: pretty;
}
ul {
  padding: 0;
  list-style: none;
}
fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
}
a {
  color: inherit;
  text-decoration: none;
}
img,
svg {
  display: block;
  flex: none;
}
.lucide {
  stroke-width: var(--size-icon-stroke);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
}
button:disabled {
  cursor: not-allowed;
}
a:active,
button:enabled:active {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}

.caption {
  color: var(--color-caption);
  font: var(--font-caption);
}
.secondary {
  color: var(--color-text-secondary);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after,
  ::backdrop {
    animation-duration: 0s !important;
    transition-duration: 0s !important;
  }
}
