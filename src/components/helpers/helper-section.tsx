import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PermissionWarning } from '@/components/alerts/permission-card';
import { Section } from '@/components/layout/section';
import { TargetListSection } from '@/components/targets/target-list-section';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import type { WindowHelper } from '@/domain/helper';
import { isAlertEnabled } from '@/domain/helpers/alert';
import type { Topic } from '@/domain/topic';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useJournal } from '@/hooks/use-journal';

import { HelperOutput } from './helper-output';
import { openHelperEditor } from './open-helper-editor';

const KIND_ORDER: Record<WindowHelper['kind'], number> = { stat: 0, trend: 1, alert: 2 };

function compareHelpers(left: WindowHelper, right: WindowHelper): number {
	return KIND_ORDER[left.kind] - KIND_ORDER[right.kind] || left.createdAt - right.createdAt;
}

interface HelperSectionProps {
	readonly topic: Topic;
}

interface HelperCardProps extends HelperSectionProps {
	readonly helper: WindowHelper;
	readonly isHalfWidth: boolean;
}

function HelperCard({ topic, helper, isHalfWidth }: HelperCardProps): ReactNode {
	const { t } = useLingui();
	return (
		<Card className={isHalfWidth ? 'grow basis-[40%]' : 'w-full'}>
			<Touchable
				accessibilityHint={t`Edits this helper`}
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

/** A topic's targets, and its other helpers with their current outputs. */
export function HelperSection({ topic }: HelperSectionProps): ReactNode {
	const { t } = useLingui();
	const helperById = useJournal((state) => state.helpers);
	const hasLargeText = useHasLargeText();
	const topicHelpers = [...helperById.values()].filter(({ topicId }) => topicId === topic.id);
	const helpers = topicHelpers.filter((helper) => helper.kind !== 'target').sort(compareHelpers);
	const statCount = helpers.filter(({ kind }) => kind === 'stat').length;
	const pairedStatCount = hasLargeText ? 0 : statCount - (statCount % 2);
	return (
		<>
			<TargetListSection topicId={topic.id} />
			<Section title={t`Helpers`}>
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
					{topicHelpers.some(isAlertEnabled) && (
						<PermissionWarning
							description={t`Alerts show only as a banner inside Tare.`}
						/>
					)}
					<ListGroup>
						<ListRow
							icon={Plus}
							title={t`Add helper`}
							description={
								helpers.length === 0
									? t`Turn your entries into a number, a trend or an alert.`
									: undefined
							}
							hasChevron={false}
							onPress={() => openHelperEditor({ topicId: topic.id })}
						/>
					</ListGroup>
				</View>
			</Section>
		</>
	);
}
