import { createContext } from 'react';

/** Provided by an ancestor that is drawn into a bitmap, and called when an image appears in it. */
export const ImageDisplayContext = createContext<(() => void) | undefined>(undefined);
