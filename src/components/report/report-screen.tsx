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
		if (!isLoaded || !result) return <LoadingMessage label="Preparing the report…" />;
		if (result.document) return <ReportPreview document={result.document} />;
		if (result.entryCount === 0) {
			return (
				<StateMessage
					icon={CalendarX}
					title="No entries in this period"
					description="Choose other dates for the report."
				/>
			);
		}
		return (
			<StateMessage
				icon={Files}
				title="Too many entries"
				description={`This period has ${formatter.formatNumber(result.entryCount)} entries, and a report holds up to ${formatter.formatNumber(MAX_REPORT_ENTRY_COUNT)}. Choose a shorter period, or export a CSV file from Entries.`}
			/>
		);
	}

	return (
		<Screen>
			<TopBar isEditor>
				<Text role="heading" variant="label">
					Report
				</Text>
			</TopBar>
			<ScrollBody footer={<ReportActions result={isPreviewCurrent ? result : undefined} />}>
				<ReportPills {...controls} />
				{renderContent()}
			</ScrollBody>
		</Screen>
	);
}
