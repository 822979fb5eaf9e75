/* A browser's caret takes the text color, which is transparent in the template editor. A phone's caret does not. */
textarea {
  caret-color: #5b7fe0;
  outline: none;
}
