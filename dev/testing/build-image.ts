import sharp, { type Sharp } from 'sharp';

export function buildImage(width = 64, height = 64): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
