import { readFileSync } from 'node:fs';

/** Inline SVG markup for the public pages. */
export const icons = {
  calendarPlus: readIcon('calendar-plus'),
  check: readIcon('check'),
  circleAlert: readIcon('circle-alert'),
  clock: readIcon('clock'),
  creditCard: readIcon('credit-card'),
  download: readIcon('download'),
  house: readIcon('house'),
  mapPinOff: readIcon('map-pin-off'),
  phone: readIcon('phone'),
  truck: readIcon('truck'),
  unlink: readIcon('unlink'),
};

export function readIcon(name: string): string {
  const svg = readFileSync(new URL(import.meta.resolve(`lucide-static/icons/${name}.svg`)), 'utf8');
  return svg.replace('<svg', '<svg aria-hidden="true"').replace(/\s+/g, ' ');
}
