.map.leaflet-container {
  position: absolute !important;
  inset: 0;
  z-index: 0;
  background: none;
  font: inherit;
}

/* At a fractional zoom, Leaflet's blend mode draws white lines between tiles. */
.map.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}
