@font-face {
  font-family: Lato-Bold;
  font-display: swap;
  src: url('@fontsource/lato/files/lato-latin-ext-700-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Lato-Bold;
  font-display: swap;
  src: url('@fontsource/lato/files/lato-latin-700-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Lato-Black;
  font-display: swap;
  src: url('@fontsource/lato/files/lato-latin-ext-900-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Lato-Black;
  font-display: swap;
  src: url('@fontsource/lato/files/lato-latin-900-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f5f6f8;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* `PressTarget`, laid out as a View is. */
button {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid black;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.65;
}

button[aria-disabled] {
  pointer-events: none;
}

/* React Native has no style for these. */
select {
  appearance: none;
}

:focus-visible:not([dir='auto']) {
  outline: 2px solid #0066b2;
  outline-offset: 2px;
}

/* On a touch screen, whatever was tapped last would stay hovered. */
@media (hover: hover) {
  button:hover {
    filter: brightness(0.97);
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
