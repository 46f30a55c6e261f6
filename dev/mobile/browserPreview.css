/*
 * A phone keeps the layout of a covered screen, but the browser's stack sets `display: none`.
 * A list then measures each row as 0 high and renders all of its rows.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
