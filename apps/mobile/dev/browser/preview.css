/* A phone draws no focus ring. The browser draws one in each input, and on whatever a dropdown's menu focuses. */
:focus-visible {
  outline: none;
}
