import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { AllAlertsSection } from '@/components/alerts/all-alerts-section';
import { AllRemindersSection } from '@/components/alerts/all-reminders-section';
import { PermissionCard } from '@/components/alerts/permission-card';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';

export default function AlertsScreen(): ReactNode {
	const { t } = useLingui();
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle title={t`Alerts`} />
				<PermissionCard />
				<AllAlertsSection />
				<AllRemindersSection />
			</ScrollBody>
		</Screen>
	);
}
