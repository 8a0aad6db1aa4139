import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/use-app';

// A community's connection owns the retries, and its service can be reachable without the internet.
const CALL_OPTIONS = { retry: false, networkMode: 'always' } as const;

interface QueryProviderProps {
	readonly children: ReactNode;
}

/** Holds the results of community calls for as long as the journal is open. */
export function QueryProvider({ children }: QueryProviderProps): ReactNode {
	const { errorLog } = useAdapters();
	const [client] = useState(
		() =>
			new QueryClient({
 queryCache: new QueryCache({ onError: errorLog.logError }), mutationCache: new MutationCache({ onError: errorLog.logError }), defaultOptions: { queries: CALL_OPTIONS, mutations: CALL_OPTIONS } }),
	);
	useEffect(() => () => client.clear(), [client]);
	return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
