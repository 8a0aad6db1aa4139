import { FlashList } from '@shopify/flash-list';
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
import type { Conversion, SkippedRow } from '@/domain/import/converted-row';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportResult } from '@/services/import/import-service';

import { ImportedTopicCard } from './imported-topic-card';
import { ReportActions } from './report-actions';
import { RowCounts } from './row-counts';
import { describeRowErrors } from './row-error-message';

interface SkippedRowItemProps {
	readonly row: SkippedRow;
	readonly isFirst: boolean;
	readonly isLast: boolean;
}

function SkippedRowItem({ row, isFirst, isLast }: SkippedRowItemProps): ReactNode {
	const formatter = useFormatter();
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
				title={`Row ${row.rowNumber}`}
				description={describeRowErrors(formatter, row.errors)}
			/>
		</View>
	);
}

interface ReportScreenProps {
	readonly subtitle: string;
	readonly result: ImportResult;
	readonly conversion: Conversion;
}

export function ReportScreen({
	subtitle,
	result,
	conversion: { rows, skippedRows },
}: ReportScreenProps): ReactNode {
	const addedCount = result.entryIds.length;
	const header = (
		<View className="gap-4 px-4 pb-2">
			<PageTitle
				title={addedCount > 0 ? 'Import finished' : 'Nothing new to add'}
				subtitle={subtitle}
			/>
			<RowCounts
				isImported
				addedCount={addedCount}
				skippedCount={skippedRows.length}
				duplicateCount={result.duplicateCount}
			/>
			{rows.length > 0 && <ImportedTopicCard topic={result.topic} rows={rows} />}
			{addedCount > 0 && <Notice icon={Lock}>The new entries are Only me.</Notice>}
			{skippedRows.length > 0 && <SectionTitle title="Skipped rows" />}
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
						isFirst={index === 0}
						isLast={index === skippedRows.length - 1}
					/>
				)}
			/>
			<ReportActions result={result} />
		</Screen>
	);
}
