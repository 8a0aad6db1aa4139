import { type ReactNode, useState } from 'react';

import type { Topic } from '@/domain/topic';
import { useOverview } from '@/hooks/topics/use-overview';
import type { TopicViewControls } from '@/hooks/topics/use-topic-view';

import { ChartSection } from './chart-section';
import { FieldPills } from './field-pills';
import { FiguresSection } from './figures-section';
import { LinksSection } from './links-section';
import { ProgressSection } from './progress-section';
import { SplitSection } from './split-section';
import { SplitSheet } from './split-sheet';
import { TargetSection } from './target-section';

interface OverviewTabProps extends TopicViewControls {
	readonly topic: Topic;
}

/** A list of sections, each of which renders nothing unless the topic's data makes it useful. */
export function OverviewTab({ topic, ...viewControls }: OverviewTabProps): ReactNode {
	const overview = useOverview(topic, viewControls);
	const [isSplitSheetOpen, setIsSplitSheetOpen] = useState(false);
	const openSplitSheet = (): void => setIsSplitSheetOpen(true);
	return (
		<>
			<ProgressSection {...overview} />
			<FieldPills {...overview} />
			<ChartSection {...overview} />
			<FiguresSection {...overview} />
			<TargetSection {...overview} />
			<SplitSection {...overview} onChooseSplit={openSplitSheet} />
			<LinksSection {...overview} onChooseSplit={openSplitSheet} />
			<SplitSheet
				overview={overview}
				isOpen={isSplitSheetOpen}
				onClose={() => setIsSplitSheetOpen(false)}
			/>
		</>
	);
}
