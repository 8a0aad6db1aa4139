import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';

interface ExportProgressProps {
	readonly fraction: number;
}

export function ExportProgress({ fraction }: ExportProgressProps): ReactNode {
	const { t } = useLingui();
	return (
		<ProgressBar
			label={fraction < 1 ? t`Preparing your backup…` : t`Finishing your backup…`}
			fraction={fraction}
		/>
	);
}
