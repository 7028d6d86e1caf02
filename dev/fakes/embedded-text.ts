const EMBEDDED_TEXT_PATTERN = /<fake:text>(.*?)<\/fake:text>/;

/** Returns XMP metadata that holds `text`, for the stand-in text recognizer to find in an image. */
export function buildEmbeddedTextXmp(text: string): string {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/" xmlns:fake="urn:fake"><fake:text>${encodeURIComponent(text)}</fake:text></x:xmpmeta>`;
}

/** Stands in for text recognition: returns the text in an image's metadata, or '' if it has none. */
export function readEmbeddedText(image: Uint8Array): string {
  return decodeURIComponent(EMBEDDED_TEXT_PATTERN.exec(new TextDecoder().decode(image))?.[1] ?? '');
}
