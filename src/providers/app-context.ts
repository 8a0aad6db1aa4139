import { createContext } from 'react';

import type { App } from '@/services/app/app';
import type { Services } from '@/services/app/services';

export const AppContext = createContext<App | undefined>(undefined);

/** Has a value wherever the journal is open, which includes every route. */
export const ServicesContext = createContext<Services | undefined>(undefined);
