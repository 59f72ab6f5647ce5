/* Leaflet's own style sheet points at pictures that Metro cannot bundle, and little of it is needed. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
  cursor: grab;
}
.leaflet-pane,
.leaflet-pane > *,
.leaflet-tile-container,
.leaflet-tile {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}
.leaflet-pane {
  isolation: isolate;
}
.leaflet-tile:not(.leaflet-tile-loaded) {
  visibility: hidden;
}

[data-map-name]::before {
  content: attr(data-map-name);
}
