.preview-map {
  position: absolute;
  inset: 0;
  isolation: isolate;

  .maplibregl-map {
    height: 100%;
    isolation: isolate;
  }

  canvas {
    outline: none;
    /* Chromium's software compositor culls the wrong end of a WebGL canvas under an opaque view.
       It never culls a layer with a filter that moves pixels. */
    filter: blur(0);
  }

  .maplibregl-marker {
    pointer-events: none;
  }

  .maplibregl-marker > * {
    display: flex;
    padding: 0;
    border: 0;
    background: none;
    translate: -50% -50%;
  }

  &[data-interactive='true'] .maplibregl-marker > button {
    cursor: pointer;
    pointer-events: auto;
  }

  small {
    position: absolute;
    margin: 3px 8px;
    padding: 0 5px;
    border-radius: 6px;
    /* Opaque, so that the text never mixes with a label under it. */
    background: #ffffff;
    color: #5b6670;
    font: 8px/12px Inter-Regular;
    pointer-events: none;
  }

  &[data-dark='true'] small {
    background: #1a1f23;
    color: #a9b2ba;
  }
}
