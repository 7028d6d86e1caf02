/** The app sends `PROTOCOL_VERSION` in this header with every request. */
export const PROTOCOL_VERSION_HEADER = 'x-protocol-version';

/** Increment it in a release that changes what the app and the server exchange. */
export const PROTOCOL_VERSION = 1;

/** The oldest version that the server answers. Raise it when a change would make older apps compute wrong results. */
export const MIN_PROTOCOL_VERSION = 1;
