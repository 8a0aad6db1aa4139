import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollBody, type ScrollBodyHandle } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { Card } from '@/components/ui/card';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import type { VariableChoice } from '@/domain/compare/resolve-variables';
import type { Topic } from '@/domain/topic';
import { type SecondChoice, useComparison } from '@/hooks/compare/use-comparison';

import { CandidateList } from './candidate-list';
import { ComparisonCard } from './comparison-card';
import { ComparisonPills } from './comparison-pills';
import { describeVariable } from './variable-text';

interface CompareScreenProps {
	readonly topic: Topic;
	readonly initialChoice: VariableChoice;
}

export function CompareScreen({ topic, initialChoice }: CompareScreenProps): ReactNode {
	const controls = useComparison(topic, initialChoice);
	const { first, second, ownVariable, comparison, span, selectSecond, selectSpan } = controls;
	const bodyRef = useRef<ScrollBodyHandle>(null);
	const titleRef = useRef<View>(null);

	function handleSelect(choice: SecondChoice): void {
		selectSecond(choice);
		if (titleRef.current) bodyRef.current?.scrollToView(titleRef.current);
	}

	return (
		<Screen>
			<TopBar />
			<ScrollBody ref={bodyRef}>
				<View ref={titleRef} collapsable={false} className="pl-1">
					<Text role="heading" variant="title">
						{second
							? `${describeVariable(first, second)} and ${describeVariable(second, first)}`
							: `Compare ${topic.name}`}
					</Text>
				</View>
				<ComparisonPills {...controls} />
				{comparison && (
					<ComparisonCard
						comparison={comparison}
						onWidenPeriod={
							span.kind === 'all' ? undefined : () => selectSpan({ kind: 'all' })
						}
					/>
				)}
				{second && !comparison && (
					<Card className="min-h-80">
						<LoadingMessage label="Loading your entries…" />
					</Card>
				)}
				<CandidateList ownVariable={ownVariable} second={second} onSelect={handleSelect} />
			</ScrollBody>
		</Screen>
	);
}
