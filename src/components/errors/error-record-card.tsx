import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { type ErrorRecord, formatErrorStack } from '@/domain/error-record';
import { useFormatter } from '@/hooks/use-formatter';

interface ErrorRecordCardProps {
	readonly record: ErrorRecord;
}

export function ErrorRecordCard({ record }: ErrorRecordCardProps): ReactNode {
	const formatter = useFormatter();
	const { loggedAt, occurrenceCount, errors } = record;
	const date = formatter.formatDate(loggedAt, 'dayMonthYear');
	const time = formatter.formatTime(loggedAt);
	return (
		<Card className="gap-1 p-4">
			<Text variant="label">{`${date} at ${time}`}</Text>
			{occurrenceCount > 1 && (
				<Text variant="small">{`This has happened ${occurrenceCount} times.`}</Text>
			)}
			<Text selectable variant="caption" tone="muted">
				{formatErrorStack(errors)}
			</Text>
		</Card>
	);
}
