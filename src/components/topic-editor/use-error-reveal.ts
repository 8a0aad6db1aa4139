import { type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { ScrollBodyHandle } from '@/components/layout/scroll-body';

interface ErrorReveal {
	readonly bodyRef: RefObject<ScrollBodyHandle | null>;
	/** Belongs on the row that has the first error. */
	readonly errorRowRef: RefObject<View | null>;
	/** Scrolls to that row, after the render that expands it. */
	readonly revealError: () => void;
}

export function useErrorReveal(): ErrorReveal {
	const bodyRef = useRef<ScrollBodyHandle>(null);
	const errorRowRef = useRef<View>(null);
	const [requestCount, setRequestCount] = useState(0);

	useEffect(() => {
		if (errorRowRef.current) bodyRef.current?.scrollToView(errorRowRef.current);
	}, [requestCount]);

	return { bodyRef, errorRowRef, revealError: () => setRequestCount((count) => count + 1) };
}
