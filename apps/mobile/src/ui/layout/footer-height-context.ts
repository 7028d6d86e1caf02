import { createContext } from 'react';

/** The height of the screen's footer, which rises with the keyboard and so covers that much more of the content. */
export const FooterHeightContext = createContext(0);
