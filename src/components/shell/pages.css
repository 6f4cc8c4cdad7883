.pages {
  position: relative;
  flex: 1;
  isolation: isolate;
}

.page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* Unlike display: none or an inherited property, these keep the page's styles and layout for its return. */
.page[aria-hidden='true'] {
  content-visibility: hidden;
  z-index: -1;
}

@supports not (content-visibility: hidden) {
  .page[aria-hidden='true'] {
    display: none;
  }
}
