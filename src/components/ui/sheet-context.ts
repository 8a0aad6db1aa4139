import { createContext } from 'react';

/** The id of the sheet that contains a component, which also names its footer's portal host. */
export const SheetIdContext = createContext<string | undefined>(undefined);
