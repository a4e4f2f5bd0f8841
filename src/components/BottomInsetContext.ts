import { createContext } from 'react';

/** The height that the tab bar, the mini-player and the safe area cover; 0 outside the tabs. */
export const BottomInsetContext = createContext(0);
