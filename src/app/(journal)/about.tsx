import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { DATA_FACTS_BY_SECTION } from '@/components/settings/data-facts';
import { LicensesRow } from '@/components/settings/licenses-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAdapters } from '@/hooks/use-app';

export default function AboutScreen(): ReactNode {
	const { system } = useAdapters();
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle title="About" subtitle={`Tare ${system.appVersion}`} />
				{Object.entries(DATA_FACTS_BY_SECTION).map(([sectionTitle, facts]) => (
					<Section key={sectionTitle} title={sectionTitle}>
						<ListGroup>
							{facts.map((fact) => (
								<ListRow key={fact.title} {...fact} />
							))}
						</ListGroup>
					</Section>
				))}
				<ListGroup>
					<LicensesRow />
				</ListGroup>
			</ScrollBody>
		</Screen>
	);
}
