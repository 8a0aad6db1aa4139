import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { AppCard } from '@/components/settings/app-card';
import { DATA_FACTS_BY_SECTION } from '@/components/settings/data-facts';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export default function AboutScreen(): ReactNode {
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle title="About" />
				<AppCard />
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
					<ListRow
						icon={Bug}
						title="Error log"
						description="It stays on this phone. Nothing sends it."
						onPress={() => router.push('/error-log')}
					/>
					<ListRow
						icon={ScrollText}
						title="Open-source licences"
						onPress={() => router.push('/licenses')}
					/>
				</ListGroup>
			</ScrollBody>
		</Screen>
	);
}
