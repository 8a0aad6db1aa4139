import { use } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AppContext, ServicesContext } from '@/providers/app-context';
import type { App } from '@/services/app/app';
import type { Services } from '@/services/app/services';

export function useApp(): App {
	const app = use(AppContext);
	if (!app) throw new Error('useApp must be called below AppContext');
	return app;
}

export function useAdapters(): Adapters {
	return useApp().adapters;
}

/** Returns the context to pass to service functions. */
export function useServices(): Services {
	const services = use(ServicesContext);
	if (!services) throw new Error('useServices must be called below ServicesContext');
	return services;
}
