import { useLingui } from '@lingui/react/macro';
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
import { DATA_FACT_SECTIONS } from '@/components/settings/data-facts';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export default function AboutScreen(): ReactNode {
	const { t } = useLingui();
	return (
		<Screen>
			<TopBar />
			<ScrollBody>
				<PageTitle title={t`About`} />
				<AppCard />
				{DATA_FACT_SECTIONS.map(({ title, facts }) => (
					<Section key={title.id} title={t(title)}>
						<ListGroup>
							{facts.map((fact) => (
								<ListRow
									key={fact.title.id}
									icon={fact.icon}
									title={t(fact.title)}
									description={t(fact.description)}
								/>
							))}
						</ListGroup>
					</Section>
				))}
				<ListGroup>
					<ListRow
						icon={Bug}
						title={t`Error log`}
						description={t`It stays on this phone. Nothing sends it.`}
						onPress={() => router.push('/error-log')}
					/>
					<ListRow
						icon={ScrollText}
						title={t`Open-source licences`}
						onPress={() => router.push('/licenses')}
					/>
				</ListGroup>
			</ScrollBody>
		</Screen>
	);
}
