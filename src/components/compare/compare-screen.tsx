import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollBody, type ScrollBodyHandle } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Card } from '@/components/ui/card';
import { formatList } from '@/components/ui/common-text';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import type { VariableChoice } from '@/domain/compare/resolve-variables';
import type { Topic } from '@/domain/topic';
import { type SecondChoice, useComparison } from '@/hooks/compare/use-comparison';
import { useFormatter } from '@/hooks/use-formatter';

import { CandidateList } from './candidate-list';
import { ComparisonCard } from './comparison-card';
import { ComparisonPills } from './comparison-pills';
import { describeVariable } from './variable-text';

interface CompareScreenProps {
	readonly topic: Topic;
	readonly initialChoice: VariableChoice;
}

export function CompareScreen({ topic, initialChoice }: CompareScreenProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const controls = useComparison(topic, initialChoice);
	const { first, second, ownVariable, comparison, span, selectSecond, selectSpan } = controls;
	const canWidenPeriod = span.kind !== 'all' && controls.hasEarlierEntries;
	const bodyRef = useRef<ScrollBodyHandle>(null);
	const titleRef = useRef<View>(null);

	function handleSelect(choice: SecondChoice): void {
		selectSecond(choice);
		if (titleRef.current) bodyRef.current?.scrollToView(titleRef.current);
	}

	const topicName = topic.name;
	return (
		<Screen>
			<TopBar />
			<ScrollBody ref={bodyRef}>
				<View ref={titleRef} collapsable={false} className="pl-1">
					<Text role="heading" variant="title">
						{second
							? formatList(formatter, [
									describeVariable(first, second),
									describeVariable(second, first),
								])
							: t`Compare ${topicName}`}
					</Text>
				</View>
				<ComparisonPills {...controls} />
				{comparison && (
					<ComparisonCard
						comparison={comparison}
						onWidenPeriod={
							canWidenPeriod ? () => selectSpan({ kind: 'all' }) : undefined
						}
					/>
				)}
				{second && !comparison && (
					<Card className="min-h-80">
						<LoadingMessage label={t`Loading your entries…`} />
					</Card>
				)}
				<CandidateList ownVariable={ownVariable} second={second} onSelect={handleSelect} />
			</ScrollBody>
		</Screen>
	);
}
