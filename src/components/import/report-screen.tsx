import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { groups, sum } from 'd3-array';
import CopyX from 'lucide-react-native/icons/copy-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { SectionTitle } from '@/components/layout/section';
import { TopBar } from '@/components/layout/top-bar';
import { ListCell } from '@/components/ui/list-cell';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { SkippedRow } from '@/domain/import/converted-row';
import { getColumnLetters } from '@/domain/import/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportResult } from '@/services/import/import-service';
import type { ImportPreview } from '@/services/import/preview-import';

import { ImportedTopicCard } from './imported-topic-card';
import { ReportActions } from './report-actions';
import { RowCounts } from './row-counts';
import { describeRowErrors } from './row-error-message';

interface SkippedRowItemProps {
	readonly row: SkippedRow;
	readonly isTransposed: boolean;
	readonly isFirst: boolean;
	readonly isLast: boolean;
}

function SkippedRowItem({ row, isTransposed, isFirst, isLast }: SkippedRowItemProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { rowNumber } = row;
	const columnLetters = getColumnLetters(rowNumber - 1);
	return (
		<View
			className={cn(
				'mx-4 bg-surface px-4',
				isFirst && 'rounded-t-3xl',
				isLast && 'mb-6 rounded-b-3xl',
			)}
		>
			{!isFirst && <View className="h-px bg-separator" />}
			<ListRow
				title={isTransposed ? t`Column ${columnLetters}` : t`Row ${rowNumber}`}
				description={describeRowErrors(formatter, row.errors)}
			/>
		</View>
	);
}

interface ReportScreenProps {
	readonly subtitle: string;
	readonly results: readonly ImportResult[];
	readonly preview: ImportPreview;
}

export function ReportScreen({
	subtitle,
	results,
	preview: { parts, skippedRows },
}: ReportScreenProps): ReactNode {
	const { t } = useLingui();
	const { formatNumber } = useFormatter();
	const addedCount = sum(results, ({ entryIds }) => entryIds.length);
	const omittedCount = sum(results, (result) => result.omittedCount);
	const count = formatNumber(omittedCount);
	const isTransposed = parts.some(({ plan }) => plan.sheet.isTransposed);
	const header = (
		<View className="gap-4 px-4 pb-2">
			<PageTitle
				title={addedCount > 0 ? t`Import finished` : t`Nothing new to add`}
				subtitle={subtitle}
			/>
			<RowCounts
				isImported
				addedCount={addedCount}
				skippedCount={skippedRows.length}
				duplicateCount={sum(results, ({ duplicateCount }) => duplicateCount)}
			/>
			{omittedCount > 0 && (
				<Notice icon={CopyX}>{t`${plural(omittedCount, {
					one: `You left out ${count} row with other values at the same time.`,
					other: `You left out ${count} rows with other values at the same time.`,
				})}`}</Notice>
			)}
			{groups(results, ({ topic }) => topic).map(([topic, topicResults]) => (
				<ImportedTopicCard
					key={topic.id}
					topic={topic}
					rows={topicResults.flatMap(({ rows }) => rows)}
				/>
			))}
			{addedCount > 0 && <Notice icon={Lock}>{t`The new entries are Only me.`}</Notice>}
			{skippedRows.length > 0 && <SectionTitle title={t`Skipped rows`} />}
		</View>
	);
	return (
		<Screen>
			<TopBar isEditor />
			<FlashList
				CellRendererComponent={ListCell}
				data={skippedRows}
				keyExtractor={({ rowNumber }) => String(rowNumber)}
				ListHeaderComponent={header}
				renderItem={({ item, index }) => (
					<SkippedRowItem
						row={item}
						isTransposed={isTransposed}
						isFirst={index === 0}
						isLast={index === skippedRows.length - 1}
					/>
				)}
			/>
			<ReportActions results={results} />
		</Screen>
	);
}
