/*
 * On iOS a covered screen keeps its layout. In a browser the navigators give it `display: none`,
 * which makes its list measure every row as 0 high and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

/* iOS draws no focus ring around a text field. */
#root input[dir] {
  outline: none;
}

/* iOS detaches the tabs that are not selected. A browser would keep styling and painting them. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}

/* On iOS a press selects no text, and leaves no caret for later layouts to maintain. */
#root {
  user-select: none;
}
