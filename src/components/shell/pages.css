.pages {
  position: relative;
  flex: 1;
}

.page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* Unlike display: none, this keeps the page's layout for its return. */
.page[aria-hidden='true'] {
  content-visibility: hidden;
  pointer-events: none;
}

@supports not (content-visibility: hidden) {
  .page[aria-hidden='true'] {
    display: none;
  }
}
