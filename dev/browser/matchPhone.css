/*
 * On iOS a covered screen keeps its layout. In a browser the navigators give it `display: none`,
 * which makes its list measure every row as 0 high and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* iOS draws no focus ring around a text field. */
#root input[dir] {
  outline: none;
}
