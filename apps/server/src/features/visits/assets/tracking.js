// Runs in the client's browser. Keeps the tracking page's text and markers current.
/* global L, document, location */

const POLL_INTERVAL_MS = 5000;

const mapElement = document.getElementById('map');
const { statusUrl, tileUrl, attribution } = mapElement.dataset;
const map = L.map(mapElement, { zoomControl: false });
map.attributionControl.setPrefix(false);
L.tileLayer(tileUrl, { attribution, maxZoom: 18 }).addTo(map);

const markers = {
  destination: createMarker('destination', 'Your address'),
  worker: createMarker('worker', 'Their location'),
};

// The map follows the markers until the client moves it themselves.
let shouldFollow = true;
for (const eventName of ['pointerdown', 'wheel']) mapElement.addEventListener(eventName, () => (shouldFollow = false));

function createMarker(name, title) {
  const html = document.getElementById(`${name}-icon`).innerHTML;
  return L.marker([0, 0], {
    title,
    keyboard: false,
    icon: L.divIcon({ html, className: `marker ${name}`, iconSize: [44, 44] }),
  });
}

function showStatus(status) {
  for (const field of ['heading', 'detail', 'age']) {
    const element = document.getElementById(field);
    if (element.textContent !== status[field]) element.textContent = status[field];
  }

  const points = [status.position, status.destination].filter(Boolean);
  const isInView = mapElement.dataset.hasView && points.every((point) => map.getBounds().pad(-0.08).contains(point));
  if (points.length > 0 && (!mapElement.dataset.hasView || (shouldFollow && !isInView))) {
    map.fitBounds(points, { padding: [64, 64], maxZoom: 16, animate: false });
    mapElement.dataset.hasView = 'true';
  }
  if (status.destination) markers.destination.setLatLng(status.destination).addTo(map);
  if (status.position) markers.worker.setLatLng(status.position).addTo(map);
}

async function pollStatus() {
  try {
    const response = await fetch(statusUrl, { signal: AbortSignal.timeout(15_000) });
    if (response.status === 404) return location.reload();
    const status = await response.json();
    if (!status.isLive) return location.reload();
    showStatus(status);
  } catch {
    document.getElementById('age').textContent = 'Reconnecting…';
  }
  setTimeout(pollStatus, POLL_INTERVAL_MS);
}

pollStatus();
