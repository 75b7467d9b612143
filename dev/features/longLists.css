/* In a browser, React Navigation hides a covered screen with `display: none`. FlashList then
   measures every row as 0 px high and renders them all. Keep the layout, as a phone does. */
[style*='display: none']:has([data-testid='long-list']) {
  display: flex !important;
  visibility: hidden;
}
