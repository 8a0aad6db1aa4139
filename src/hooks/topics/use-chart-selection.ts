import { useState } from 'react';

import { useAdapters } from '@/hooks/use-app';

/** Holds the key of a chart's selected point or bar, with a haptic on each change. */
export function useChartSelection<Key>(): readonly [
	Key | undefined,
	(key: Key | undefined) => void,
] {
	const { haptics } = useAdapters();
	const [selectedKey, setSelectedKey] = useState<Key>();

	function selectKey(key: Key | undefined): void {
		if (key === selectedKey) return;
		haptics.playEffect('selection');
		setSelectedKey(key);
	}

	return [selectedKey, selectKey];
}
