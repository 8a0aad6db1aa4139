import { useEffect, useState } from 'react';

/** Returns whether `key` is its initial value, or has been unchanged for `delayMs`. */
export function useIsSettled(key: string | undefined, delayMs: number): boolean {
	const [settledKey, setSettledKey] = useState(key);

	useEffect(() => {
		const timeout = setTimeout(() => setSettledKey(key), delayMs);
		return () => clearTimeout(timeout);
	}, [key, delayMs]);

	return key === settledKey;
}
