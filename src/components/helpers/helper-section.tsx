import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PermissionWarning } from '@/components/alerts/permission-card';
import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import type { Helper } from '@/domain/helper';
import { findDefaultHelperColumn } from '@/domain/helpers/helper-columns';
import type { Topic } from '@/domain/topic';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useJournal } from '@/hooks/use-journal';

import { HelperOutput } from './helper-output';
import { openHelperEditor } from './open-helper-editor';

const KIND_ORDER: Record<Helper['kind'], number> = { stat: 0, trend: 1, alert: 2 };

function compareHelpers(left: Helper, right: Helper): number {
	return KIND_ORDER[left.kind] - KIND_ORDER[right.kind] || left.createdAt - right.createdAt;
}

interface HelperSectionProps {
	readonly topic: Topic;
}

interface HelperCardProps extends HelperSectionProps {
	readonly helper: Helper;
	readonly isHalfWidth: boolean;
}

function HelperCard({ topic, helper, isHalfWidth }: HelperCardProps): ReactNode {
	return (
		<Card className={isHalfWidth ? 'grow basis-[40%]' : 'w-full'}>
			<Touchable
				accessibilityHint="Edits this helper"
				onPress={() => openHelperEditor({ topicId: topic.id, helperId: helper.id })}
				className="grow p-4"
			>
				<HelperOutput
					topic={topic}
					helper={helper}
					isHalfWidth={isHalfWidth}
					lastFiredAt={helper.kind === 'alert' ? helper.lastFiredAt : undefined}
				/>
			</Touchable>
		</Card>
	);
}

/** A topic's helpers with their current outputs. A topic without a numeric field has none. */
export function HelperSection({ topic }: HelperSectionProps): ReactNode {
	const helperById = useJournal((state) => state.helpers);
	const hasLargeText = useHasLargeText();
	if (!findDefaultHelperColumn(topic)) return null;

	const helpers = [...helperById.values()]
		.filter(({ topicId }) => topicId === topic.id)
		.sort(compareHelpers);
	const statCount = helpers.filter(({ kind }) => kind === 'stat').length;
	const pairedStatCount = hasLargeText ? 0 : statCount - (statCount % 2);
	return (
		<Section title="Helpers">
			<View className="gap-3">
				{helpers.length > 0 && (
					<View className="flex-row flex-wrap gap-3">
						{helpers.map((helper, index) => (
							<HelperCard
								key={helper.id}
								topic={topic}
								helper={helper}
								isHalfWidth={index < pairedStatCount}
							/>
						))}
					</View>
				)}
				{helpers.some(({ kind, enabled }) => kind === 'alert' && enabled) && (
					<PermissionWarning description="Alerts show only as a banner inside Tare." />
				)}
				<ListGroup>
					<ListRow
						icon={Plus}
						title="Add helper"
						description={
							helpers.length === 0
								? 'Turn your entries into a number, a trend or an alert.'
								: undefined
						}
						hasChevron={false}
						onPress={() => openHelperEditor({ topicId: topic.id })}
					/>
				</ListGroup>
			</View>
		</Section>
	);
}
