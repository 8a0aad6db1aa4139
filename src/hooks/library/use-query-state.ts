import { useState } from 'react';

import type { LibraryQuery } from '@/domain/query/library-query';

/** Like `useState`, but the value returns to `initialValue` whenever `query` changes. */
export function useQueryState<Value>(
	query: LibraryQuery,
	initialValue: Value,
): [Value, (value: Value) => void] {
	const [state, setState] = useState({ query, value: initialValue });
	return [
		state.query === query ? state.value : initialValue,
		(value) => setState({ query, value }),
	];
}
