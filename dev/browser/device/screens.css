/*
 * On a phone, a screen that is not in front keeps its layout. With none, a list on it would find its rows to have no
 * height, and mount them all.
 */
#root [style*="display: none"]:is([aria-hidden="true"], :has(> [aria-hidden="true"])) {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
