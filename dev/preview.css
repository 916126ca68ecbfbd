@font-face {
  font-family: 'Comfortaa-Bold';
  src: url('../src/assets/fonts/Comfortaa-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --accent: light-dark(#00707a, #40e0d0);
  --paper: light-dark(#fff, #1a1f23);
  --ink: light-dark(#14191c, #f3f5f6);
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#e6eeee, #08090a);
}

/* Dialogs are added to the body, and belong inside the phone too. */
#phone,
body > div:not(:empty) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  transform: translateZ(0);
}

#controls {
  position: fixed;
  z-index: 1;
  top: 0;
  left: 50%;
  translate: -50%;
  width: max-content;
  max-width: 280px;
  max-height: 100vh;
  overflow: auto;
  border-radius: 0 0 8px 8px;
  background: var(--paper);
  color: var(--ink);
  font: 14px/20px system-ui, sans-serif;
  accent-color: var(--accent);
}

#controls:has([open]) {
  box-shadow: 0 4px 24px #0003;
}

#controls summary {
  padding: 0 8px;
  font-size: 9px;
  line-height: 11px;
  cursor: pointer;
}

#controls form {
  display: grid;
  gap: 10px;
  padding: 16px 20px 20px;
}

#controls p {
  margin: 0;
}

#controls button {
  padding: 10px;
  border: 0;
  border-radius: 20px;
  background: var(--accent);
  color: var(--paper);
  font: 14px/20px 'Comfortaa-Bold';
  cursor: pointer;
}

.user-dot {
  width: 16px;
  height: 16px;
  border: 3px solid #fff;
  border-radius: 50%;
  box-shadow: 0 1px 4px #0008;
}

/*
 * Chromium's software compositor crops the wrong edge of a partly occluded WebGL canvas.
 * A rotation, however small, disables that occlusion culling.
 */
.maplibregl-canvas {
  rotate: 0.001deg;
}

/* Unlike a phone, a browser scrolls a sheet's container to reveal a control during its animation. */
#phone [style*='overflow: hidden'] {
  overflow: clip !important;
}

.maplibregl-marker {
  pointer-events: none;
}

@media (min-width: 760px) {
  #phone,
  body > div:not(:empty) {
    inset: 0 auto 0 calc(50% - 355px);
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin: auto 0;
    border-radius: 24px;
  }

  #phone {
    box-shadow: 0 0 0 10px #23282c, 0 16px 48px #0006;
  }

  #controls {
    top: 50%;
    left: calc(50% + 75px);
    translate: 0 -50%;
    border-radius: 16px;
  }

  #controls summary {
    padding: 20px 20px 0;
    font: 18px/24px 'Comfortaa-Bold';
    list-style: none;
    pointer-events: none;
  }
}
