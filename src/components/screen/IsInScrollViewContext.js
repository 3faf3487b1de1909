import { createContext } from 'react';

/** True inside the scrolling body of a screen or a modal. */
export const IsInScrollViewContext = createContext(false);
