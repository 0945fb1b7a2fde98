import { createContext } from 'react';

/** The element that `Screen` renders above its content. */
export const TopBarContext = createContext(null);
