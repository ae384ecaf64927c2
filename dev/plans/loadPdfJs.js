/**
 * PDF.js needs a DOM and is slow to evaluate, so it loads on first use.
 * @returns {typeof import('unpdf/pdfjs')}
 */
export function loadPdfJs() {
  return require('unpdf/pdfjs');
}
