import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Files from 'lucide-react-native/icons/files';
import { type ReactNode, useMemo } from 'react';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import type { ChartSpan } from '@/domain/chart/chart-span';
import { isReportLoaded, MAX_REPORT_ENTRY_COUNT } from '@/domain/report/prepare-report';
import type { Topic } from '@/domain/topic';
import { useReportSettings } from '@/hooks/report/use-report-settings';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';
import { useSlicedResult } from '@/hooks/use-sliced-result';
import { findIdentity } from '@/stores/selectors';

import { ReportActions } from './report-actions';
import { createReportDocument } from './report-document';
import { ReportPills } from './report-pills';
import { ReportPreview } from './report-preview';

interface ReportScreenProps {
	readonly topic: Topic;
	readonly initialSpan?: ChartSpan;
}

export function ReportScreen({ topic, initialSpan }: ReportScreenProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const ownName = useJournal((state) => findIdentity(state)?.displayName ?? '');
	const controls = useReportSettings(topic, initialSpan);
	const request = useMemo(
		() => ({ ...controls.settings, formatter, ownName }),
		[controls.settings, formatter, ownName],
	);
	const isLoaded = isReportLoaded(request);
	const result = useSlicedResult(isLoaded ? request : undefined, createReportDocument);
	const isPreviewCurrent = isLoaded && result?.request.choices === request.choices;

	function renderContent(): ReactNode {
		if (!isLoaded || !result) return <LoadingMessage label={t`Preparing the report…`} />;
		if (result.document) return <ReportPreview document={result.document} />;
		if (result.entryCount === 0) {
			return (
				<StateMessage
					icon={CalendarX}
					title={t`No entries in this period`}
					description={t`Choose other dates for the report.`}
				/>
			);
		}
		const { entryCount } = result;
		const maxCount = formatter.formatNumber(MAX_REPORT_ENTRY_COUNT);
		const count = formatter.formatNumber(entryCount);
		return (
			<StateMessage
				icon={Files}
				title={t`Too many entries`}
				description={t`${plural(entryCount, {
					one: `This period has ${count} entry, and a report holds up to ${maxCount}. Choose a shorter period, or export a CSV file from Entries.`,
					other: `This period has ${count} entries, and a report holds up to ${maxCount}. Choose a shorter period, or export a CSV file from Entries.`,
				})}`}
			/>
		);
	}

	return (
		<Screen>
			<TopBar isEditor>
				<Text role="heading" variant="label">
					{t({ message: 'Report', context: 'Noun: a printable summary' })}
				</Text>
			</TopBar>
			<ScrollBody footer={<ReportActions result={isPreviewCurrent ? result : undefined} />}>
				<ReportPills {...controls} />
				{renderContent()}
			</ScrollBody>
		</Screen>
	);
}
