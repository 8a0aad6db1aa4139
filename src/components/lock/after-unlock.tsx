import { type ReactNode, useState } from 'react';

import { useActiveLock } from '@/hooks/settings/use-active-lock';

interface AfterUnlockProps {
	readonly children: ReactNode;
}

/** Mounts its children once the app is unlocked, and keeps them if it locks again. */
export function AfterUnlock({ children }: AfterUnlockProps): ReactNode {
	const isUnlocked = useActiveLock() === undefined;
	const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);
	if (isUnlocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
	return hasBeenUnlocked ? children : null;
}
