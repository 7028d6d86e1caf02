html body {
  max-width: none;
  padding: 0;
}
.tracking {
  display: grid;
  grid-template-rows: minmax(200px, 1fr) auto;
  min-height: 100dvh;
}
#map {
  position: relative;
  z-index: 0;
  margin-bottom: -24px;
  background: var(--surfaceMuted);
  font-family: inherit;
}
#map .leaflet-bottom {
  bottom: 24px;
}
/* Fills the map's area until there is a location to show. */
#map > .emblem {
  position: absolute;
  inset: 0;
  margin: auto;
  background: var(--surface);
  color: var(--textSecondary);
}
#map[data-has-view] > .emblem {
  display: none;
}

.panel {
  z-index: 1;
  padding: 20px 20px 8px;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  box-shadow: 0 -4px 24px rgb(0 0 0 / 12%);
}
.panel h1 {
  font-size: 1.875rem;
  letter-spacing: -0.025em;
  line-height: 1.2;
}
.panel #detail {
  color: var(--textSecondary);
}
.panel header {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.panel .icon-button {
  background: var(--surfaceMuted);
}
.status-line {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}

#map .marker {
  display: grid;
  place-items: center;
  border: 3px solid var(--surface);
  border-radius: 50%;
}
#map .marker.destination {
  background: var(--brandSurface);
  color: var(--onBrand);
}
#map .marker.worker {
  background: var(--accent);
  color: var(--onAccent);
  box-shadow: 0 0 0 12px rgb(255 201 51 / 30%);
}
@media (prefers-reduced-motion: no-preference) {
  #map .marker.worker {
    transition: transform 1s ease-in-out;
  }
}

@media (min-width: 800px) {
  .tracking {
    grid-template: 1fr / 400px 1fr;
  }
  #map {
    grid-area: 1 / 2;
    margin: 0;
  }
  #map .leaflet-bottom {
    bottom: 0;
  }
  .panel {
    display: grid;
    align-content: center;
    padding: 32px;
    border-radius: 0;
  }
}
