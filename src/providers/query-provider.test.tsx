import { useQueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { QueryProvider } from './query-provider';

test.each([
	[
		'query',
		(client, queryFn) => client.fetchQuery({ queryKey: ['key'], queryFn, gcTime: Infinity }),
	],
	[
		'mutation',
		(client, mutationFn) =>
			client.getMutationCache().build(client, { mutationFn, gcTime: Infinity }).execute(),
	],
])('reports a failed %s', async (_kind, runCall) => {
	const loggedErrors = [];
	const { result } = renderHook(useQueryClient, {
		wrapper: ({ children }) => (
			<QueryProvider onError={(error) => loggedErrors.push(error)}>{children}</QueryProvider>
		),
	});
	const error = new TypeError('call failed');

	await expect(runCall(result.current, () => Promise.reject(error))).rejects.toBe(error);

	expect(loggedErrors).toEqual([error]);
});
