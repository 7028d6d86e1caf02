import { html } from 'ghtml';
import { photoWidths, type PhotoVariant } from '../photos.ts';
import type { Site } from '../site.ts';

/** `base` is the site's path or its URL. */
export function getPhotoUrl(base: string, fileId: string, variant: PhotoVariant): string {
  return `${base}/photos/${fileId}/${variant}`;
}

/** The query changes with the logo, so that caches do not keep the old one. */
export function getLogoUrl(base: string, { seller }: Site): string | null {
  return seller.logoFileId && `${base}/logo?v=${seller.logoFileId.slice(0, 8)}`;
}

interface PhotoOptions {
  fileId: string;
  alt: string;
  sizes: string;
  loading: 'eager' | 'lazy';
}

export function renderPhoto({ basePath }: Site, { fileId, alt, sizes, loading }: PhotoOptions): string {
  const variants = ['small.webp', 'medium.webp', 'large.webp'] as const;
  const sources = variants.map((variant) => `${getPhotoUrl(basePath, fileId, variant)} ${photoWidths[variant]}w`);
  return html`<img src="${getPhotoUrl(basePath, fileId, 'medium.webp')}" srcset="${sources.join(', ')}" sizes="${sizes}" alt="${alt}" loading="${loading}" />`;
}
