import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';

interface ExportProgressProps {
	readonly fraction: number;
}

export function ExportProgress({ fraction }: ExportProgressProps): ReactNode {
	return (
		<ProgressBar
			label={fraction < 1 ? 'Preparing your backup…' : 'Finishing your backup…'}
			fraction={fraction}
		/>
	);
}
