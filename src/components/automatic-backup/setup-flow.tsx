import { type ReactNode, useState } from 'react';

import { usePickBackupTarget } from '@/hooks/backup/use-pick-backup-target';
import type { BackupTarget } from '@/services/automatic-backup/automatic-backup-settings';

import { SetupCodeStep } from './setup-code-step';
import { SetupIntroduction } from './setup-introduction';

/** The code is a step rather than a route, so that no link can skip the confirmation. */
export function SetupFlow(): ReactNode {
	const [target, setTarget] = useState<BackupTarget>();
	const pickAction = usePickBackupTarget(setTarget);
	return target ? (
		<SetupCodeStep target={target} />
	) : (
		<SetupIntroduction pickAction={pickAction} />
	);
}
