/**
 * iOS drops the caret of a text field that loses focus. A browser keeps it as the selection, and
 * restyles the hidden screen that contains it on the next click.
 */
export function clearCaretOnBlur() {
  window.addEventListener('focusout', ({ target, relatedTarget }) => {
    // When only the window loses focus, the field stays the active element.
    const hasLeftField = target instanceof HTMLInputElement && target !== document.activeElement;
    if (hasLeftField && !(relatedTarget instanceof HTMLInputElement))
      getSelection()?.removeAllRanges();
  });
}
