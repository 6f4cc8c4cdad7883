/* React Native's defaults. :where() weighs nothing, so that any style given to an element wins. */
:where(.box, .letters) {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  font: inherit;
  text-align: start;
}

:where(.box) {
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-height: 0;
}

:where(.letters) {
  display: inline;
  font-weight: normal;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  unicode-bidi: plaintext;
}

/* A slow press must not select the words. */
.control {
  user-select: none;
}

.control:enabled {
  cursor: pointer;
  touch-action: manipulation;
}

.control:enabled:active {
  opacity: 0.8;
}

@media (prefers-reduced-motion: no-preference) {
  .control:enabled:active {
    transform: scale(0.98);
  }
}
