import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import FileText from 'lucide-react-native/icons/file-text';
import SplitIcon from 'lucide-react-native/icons/split';
import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { openTargetEditor } from '@/components/targets/open-target-editor';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MAX_SMALL_ENTRY_COUNT } from '@/domain/chart/chart-settings';
import { getMainColumn, listComparableColumns } from '@/domain/compare/variable';
import { createCustomRange } from '@/domain/query/date-range';
import { isEntryCount } from '@/domain/series/count-columns';
import type { Overview } from '@/hooks/topics/use-overview';
import { useJournal } from '@/hooks/use-journal';

interface LinksSectionProps extends Overview {
	readonly onChooseSplit: () => void;
}

/** Offers a target, a split, a comparison and a report of what the chart shows. */
export function LinksSection({
	topic,
	settings,
	request,
	targets,
	onChooseSplit,
}: LinksSectionProps): ReactNode {
	const { t } = useLingui();
	const {
		columns: [column],
		split,
		group,
		interval,
	} = request;
	const hasOtherTopics = useJournal(({ topics }) => topics.size > 1);
	const columnCount = listComparableColumns(topic).filter(
		(option) => !isEntryCount(option),
	).length;
	const isSmall = request.source.entryList.entryCount <= MAX_SMALL_ENTRY_COUNT;
	const isSplitUseful =
		!isSmall || settings.splits.some(({ kind }) => kind === 'field' || kind === 'person');

	function openComparison(): void {
		const isSplitByName = split?.kind === 'field' && split.field.isEntryName;
		const params = {
			columnId: column.id === getMainColumn(topic).id ? undefined : column.id,
			entryName: isSplitByName ? group?.value?.toString() : undefined,
		};
		router.push({ pathname: `/topic/${topic.id}/compare`, params });
	}

	function openReport(): void {
		const { from, to } = createCustomRange(interval);
		const params = settings.span.kind === 'all' ? {} : { from, to };
		router.push({ pathname: `/topic/${topic.id}/report`, params });
	}

	return (
		<ListGroup>
			{targets.length === 0 && !isSmall && (
				<ListRow
					icon={TargetIcon}
					title={t`Set a target…`}
					onPress={() => openTargetEditor({ topicId: topic.id, fieldId: column.id })}
				/>
			)}
			{!split && isSplitUseful && (
				<ListRow icon={SplitIcon} title={t`Split by…`} onPress={onChooseSplit} />
			)}
			{(hasOtherTopics || columnCount > 1) && (
				<ListRow icon={ChartScatter} title={t`Compare with…`} onPress={openComparison} />
			)}
			<ListRow icon={FileText} title={t`Print or share a report`} onPress={openReport} />
		</ListGroup>
	);
}
