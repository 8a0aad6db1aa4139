import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { type ErrorRecord, formatErrorStack } from '@/domain/error-record';
import { useFormatter } from '@/hooks/use-formatter';

interface ErrorRecordCardProps {
	readonly record: ErrorRecord;
}

export function ErrorRecordCard({ record }: ErrorRecordCardProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { loggedAt, occurrenceCount, errors } = record;
	const date = formatter.formatDate(loggedAt, 'dayMonthYear');
	const time = formatter.formatTime(loggedAt);
	const count = formatter.formatNumber(occurrenceCount);
	return (
		<Card className="gap-1 p-4">
			<Text variant="label">{t`${date} at ${time}`}</Text>
			{occurrenceCount > 1 && (
				<Text variant="small">{t`${plural(occurrenceCount, {
					one: `This has happened ${count} time.`,
					other: `This has happened ${count} times.`,
				})}`}</Text>
			)}
			<Text selectable variant="caption" tone="muted">
				{formatErrorStack(errors)}
			</Text>
		</Card>
	);
}
