import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

// A community's connection owns the retries, and its service can be reachable without the internet.
const CALL_OPTIONS = { retry: false, networkMode: 'always' } as const;

interface QueryProviderProps {
	/** Receives the error of each failed query or mutation. */
	readonly onError: (error: unknown) => void;
	readonly children: ReactNode;
}

/** Holds the results of community calls for as long as the journal is open. */
export function QueryProvider({ onError, children }: QueryProviderProps): ReactNode {
	const [client] = useState(
		() =>
			new QueryClient({
				queryCache: new QueryCache({ onError }),
				mutationCache: new MutationCache({ onError }),
				defaultOptions: { queries: CALL_OPTIONS, mutations: CALL_OPTIONS },
			}),
	);
	useEffect(() => () => client.clear(), [client]);
	return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
