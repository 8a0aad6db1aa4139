import { useQueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { AppContext } from './app-context';
import { QueryProvider } from './query-provider';

test.each([
	['query', (client, queryFn) => client.fetchQuery({ queryKey: ['key'], queryFn, gcTime: Infinity })],
	[
		'mutation',
		(client, mutationFn) => client.getMutationCache().build(client, { mutationFn, gcTime: Infinity }).execute(),
	],
])('logs a failed %s', async (_kind, runCall) => {
	const loggedErrors = [];
	const app = { adapters: { errorLog: { logError: (error) => loggedErrors.push(error) } } };
	const { result } = renderHook(useQueryClient, {
		wrapper: ({ children }) => (
			<AppContext value={app}>
				<QueryProvider>{children}</QueryProvider>
			</AppContext>
		),
	});
	const error = new TypeError('call failed');

	await expect(runCall(result.current, () => Promise.reject(error))).rejects.toBe(error);

	expect(loggedErrors).toEqual([error]);
});
