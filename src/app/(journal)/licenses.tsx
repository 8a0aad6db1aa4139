import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { LicenseList } from '@/components/settings/license-list';

export default function LicensesScreen(): ReactNode {
	return (
		<Screen>
			<TopBar />
			<LicenseList />
		</Screen>
	);
}
