import {createContext} from 'react';

/** The state setter of the nearest `OverlayHost`'s number of open sheets. */
export const SheetCountContext = createContext(null);
