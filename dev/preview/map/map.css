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
    margin: 4px 8px;
    color: #8a949b;
    font: 9px Inter-Regular;
    pointer-events: none;
  }
}
