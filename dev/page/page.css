/*
 * A phone leaves a covered screen its size. The router's `display: none` would take that away, and
 * a list would lose its place. What is hidden this way is out of the Tab key's reach too.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A tab that is out of view, which the router only puts behind the others. */
[aria-hidden='true'] main {
  content-visibility: hidden;
}

/* A touch on a gesture's view still scrolls what holds it. Only the dial is never scrolled. */
[style*='touch-action']:not([data-testid='dial']),
[style*='touch-action']:not([data-testid='dial']) > * {
  touch-action: pan-y !important;
}

/* On a phone a swipe ends the press that it began with, so the row is not dimmed. */
button:has(> [aria-hidden] > [style*='translateX']) {
  opacity: 1 !important;
}

/* The next row would cover a row's edge, so its focus ring goes inside. */
[style*='touch-action'] button {
  outline-offset: -3px;
}

/*
 * Assistant has no CJK letters. A phone takes them from a system font of the same weight, but the
 * page's fonts are all declared as regular.
 */
[style*='Assistant-'][style*='Bold'] {
  font-weight: bold;
  font-synthesis: none;
}
