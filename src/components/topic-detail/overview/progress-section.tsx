import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openTargetEditor } from '@/components/targets/open-target-editor';
import { describeProgress, formatProgress } from '@/components/targets/progress-text';
import { TargetRing } from '@/components/targets/target-ring';
import { Figure } from '@/components/ui/figure';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TargetProgress } from '@/domain/targets/target-progress';
import { describeColumn } from '@/hooks/helpers/alert-text';
import { useTargetProgress } from '@/hooks/targets/use-target-progress';
import type { Overview } from '@/hooks/topics/use-overview';
import { useFormatter } from '@/hooks/use-formatter';

const RING_SIZE = 60;

/** The current day, week or month of each target. */
export function ProgressSection({ topic, request, settings }: Overview): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const progresses = useTargetProgress(request.source);
	if (progresses.length === 0) return null;

	function getLabel(progress: TargetProgress): string {
		const description = describeProgress(formatter, progress);
		const isColumnImplied = progresses.length === 1 && progress.column.id === settings.field.id;
		return isColumnImplied
			? description
			: `${describeColumn(formatter, progress.column)} · ${description}`;
	}

	return (
		<ListGroup>
			{progresses.map((progress) => (
				<Touchable
					key={progress.target.id}
					accessibilityHint={t`Edits this target`}
					onPress={() =>
						openTargetEditor({ topicId: topic.id, fieldId: progress.column.id })
					}
					className="flex-row items-center gap-4 py-4"
				>
					<TargetRing topic={topic} fraction={progress.fraction} size={RING_SIZE} />
					<View className="flex-1">
						<Figure value={formatProgress(formatter, progress)} />
						<Text variant="caption" tone="muted">
							{getLabel(progress)}
						</Text>
					</View>
				</Touchable>
			))}
		</ListGroup>
	);
}
