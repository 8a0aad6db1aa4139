import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useAdapters } from '@/hooks/use-app';

/** Opens the system page on which the user grants a denied permission. */
export function OpenSettingsButton(): ReactNode {
	const { system } = useAdapters();
	return <Button label="Open Settings" onPress={() => void system.openSettings()} />;
}
