import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useTargets } from '@/hooks/targets/use-targets';

import { openTargetEditor } from './open-target-editor';
import { TargetRow } from './target-row';

interface TargetListSectionProps {
	readonly topicId: string;
}

export function TargetListSection({ topicId }: TargetListSectionProps): ReactNode {
	const { t } = useLingui();
	const targets = useTargets(topicId);
	return (
		<Section title={t`Targets`}>
			<ListGroup>
				{targets.map((columnTarget) => (
					<TargetRow key={columnTarget.target.id} {...columnTarget} />
				))}
				<ListRow
					icon={Plus}
					title={t`Set targets`}
					description={
						targets.length === 0
							? t`At least, at most or between, for each entry, day, week or month.`
							: undefined
					}
					hasChevron={false}
					onPress={() => openTargetEditor({ topicId })}
				/>
			</ListGroup>
		</Section>
	);
}
