import { useState } from 'react';

import type { LibraryQuery } from '@/domain/query/library-query';

/** Like `useState`, but the value returns to `initialValue` whenever `query` changes. */
export function useQueryState<Value>(
	query: LibraryQuery,
	initialValue: Value,
): [Value, (value: Value) => void] {
	const [value, setValue] = useState(initialValue);
	const [previousQuery, setPreviousQuery] = useState(query);
	if (query !== previousQuery) {
		setPreviousQuery(query);
		setValue(initialValue);
	}
	return [value, setValue];
}
