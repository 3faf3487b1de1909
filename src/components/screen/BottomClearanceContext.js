import { createContext } from 'react';

/** The padding in dp that keeps a screen's scrolling content above the home bar and floating button. */
export const BottomClearanceContext = createContext(0);
