import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { describeValues } from '@/components/library/entry-text';
import { TopicIcon } from '@/components/topic/topic-icon';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import type { ComparedVariable, Comparison, Observation, Pair } from '@/domain/compare/comparison';
import { listObservedEntries } from '@/domain/compare/pairs';
import { formatDerivedValue, formatValue, joinValueAndUnit } from '@/domain/format/value-format';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';

import { describeRole } from './comparison-text';

const MAX_ROW_COUNT = 30;
const ROLES = ['outcome', 'factor'] as const;

interface DayEntriesProps {
	readonly title: string;
	readonly variable: ComparedVariable;
	readonly observation: Observation;
}

function DayEntries({ title, variable, observation }: DayEntriesProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { topic } = variable.source;
	const entries = listObservedEntries(variable, observation);
	const hiddenCount = entries.length - MAX_ROW_COUNT;
	const count = formatter.formatNumber(hiddenCount);
	const footnote =
		hiddenCount > 0
			? t`${plural(hiddenCount, {
					one: `The topic’s Entries tab has ${count} more.`,
					other: `The topic’s Entries tab has ${count} more.`,
				})}`
			: undefined;
	return (
		<Section title={title} footnote={entries.length === 0 ? t`No entries that day.` : footnote}>
			<SeparatedList>
				{entries.slice(0, MAX_ROW_COUNT).map((entry) => (
					<ListRow
						key={entry.id}
						leading={<TopicIcon topic={topic} />}
						title={describeValues(formatter, topic, entry)}
						valueText={formatter.formatTime(entry.measuredAt)}
						onPress={() => router.push(`/entry/${entry.id}`)}
					/>
				))}
			</SeparatedList>
		</Section>
	);
}

interface DaySheetProps extends SheetControlProps {
	readonly comparison: Comparison;
	readonly pair: Pair;
}

/** The two values of one dot, and the entries behind them. */
export function DaySheet({ comparison, pair, ...sheetProps }: DaySheetProps): ReactNode {
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const laterTime = Math.max(pair.factor.timestamp, pair.outcome.timestamp);
	const valueTexts = ROLES.map((role) => {
		const { kind, column } = comparison[role];
		const { value } = pair[role];
		if (kind === 'choice') return undefined;
		const formatted =
			kind === 'event'
				? formatValue(formatter, column, value > 0)
				: formatDerivedValue(formatter, column, value);
		return `${describeRole(formatter, comparison, role)}: ${joinValueAndUnit(formatted)}`;
	});
	return (
		<Sheet
			title={formatter.formatLongDate(laterTime, currentTime)}
			description={valueTexts.filter(Boolean).join(' · ')}
			{...sheetProps}
		>
			{ROLES.map((role) => (
				<DayEntries
					key={role}
					title={describeRole(formatter, comparison, role)}
					variable={comparison[role]}
					observation={pair[role]}
				/>
			))}
		</Sheet>
	);
}
