body {
  -webkit-font-smoothing: antialiased;
  text-wrap-style: pretty;
}

:focus-visible {
  outline: 2px solid var(--color-brass);
  outline-offset: -2px;
}

/* A text input shows its focus on the field's border. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

textarea {
  field-sizing: content;
  text-wrap-style: stable;
}

@keyframes cross-fade {
  from {
    opacity: 0.2;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .cross-fade {
    animation: cross-fade 350ms;
  }
}

/* A toast that slides over a control between press and release must not swallow the click. */
:root:active [data-testid='toast']:not(:active) {
  pointer-events: none !important;
}

/*
 * A covered screen keeps its layout, as on a phone. Under the navigators' `display: none`, a list
 * measures every row as 0 high, mounts all of them and loses its scroll offset.
 */
main [style*='display: none']:is([aria-hidden='true'], :has(> [aria-hidden='true'])) {
  display: flex !important;
  visibility: hidden;
}
