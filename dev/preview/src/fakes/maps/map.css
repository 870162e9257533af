.map.leaflet-container {
  position: absolute !important;
  inset: 0;
  z-index: 0;
  background: none;
  font: inherit;
}
