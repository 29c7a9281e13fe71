html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/*
 * A page cannot set env(safe-area-inset-*) for an iframe, so this gives a phone's insets to the
 * hidden element through which SafeAreaProvider measures them.
 */
.framed body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.frame-page {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  gap: 24px;
  align-items: start;
  justify-content: center;
  padding: max(16px, (100vh - 864px) / 2) 16px 16px;
  overflow: auto;
  background: light-dark(#efe6d8, #262c35);
}

.phone {
  position: relative;
  overflow: hidden;
  border: 10px solid #111;
  border-radius: 54px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}

.phone iframe {
  color-scheme: normal;
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 15px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 108px;
  height: 30px;
  background: #111;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #888;
}

.frame-page button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#fff, #0d1117);
  font:
    600 14px system-ui,
    sans-serif;
  cursor: pointer;
}

/*
 * The web navigator collapses a covered screen. Its list then measures every row as 0 px and mounts
 * them all, so the screen keeps its layout here, as it does on a phone.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * Chromium's software compositor cuts a mirrored hole in a WebGL canvas under an opaque image. A
 * filter gives the canvas a surface of its own, which is drawn whole.
 */
canvas {
  filter: opacity(1);
}

/* A field's frame shows its focus, as it does on a phone. */
input:not([type^='date']),
textarea {
  outline: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A gesture turns off the browser's scrolling, but on a phone a swipe on the map scrolls its list. */
[data-testid='room-map'] {
  touch-action: pan-y !important;
}
