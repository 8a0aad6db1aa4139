import { createContext } from 'react';

/** Lets a text input find out that it must cooperate with a sheet's keyboard handling. */
export const IsInSheetContext = createContext(false);
