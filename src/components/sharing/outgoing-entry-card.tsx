import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReadingCard } from '@/components/entry/reading-card';
import { Text } from '@/components/ui/text';
import { getColumns, getColumnValue } from '@/domain/columns';
import { getSummaryValues } from '@/domain/entry-summary';
import { getTypeTraits } from '@/domain/fields/field-behavior';
import { formatValueText } from '@/domain/format/value-format';
import type { OutgoingEntry } from '@/domain/sharing/create-shared-entry';
import { useAdapters } from '@/hooks/use-app';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { getPhotoUri } from '@/services/entry/photo-service';

/** Shows all that a destination receives: every field, the whole note and the uncropped photo. */
export function OutgoingEntryCard({ sharedEntry, photoFileName }: OutgoingEntry): ReactNode {
	const { t } = useLingui();
	const adapters = useAdapters();
	const formatter = useFormatter();
	const currentTime = useCurrentTime();
	const { ImageView } = adapters.images;
	const { topic, values, note, measuredAt } = sharedEntry;
	const summaryIds = getSummaryValues(topic, values)
		.filter(({ column }) => !getTypeTraits(column.type).isText)
		.map(({ column }) => column.id);
	const otherColumns = getColumns(topic).filter(({ id }) => !summaryIds.includes(id));

	return (
		<View className="overflow-hidden rounded-3xl border border-border">
			{photoFileName !== undefined && (
				<View className="h-32 bg-default">
					<ImageView
						uri={getPhotoUri(adapters, photoFileName)}
						contentFit="contain"
						accessibilityLabel={t`The photo that is sent`}
					/>
				</View>
			)}
			<ReadingCard
				topic={topic}
				values={values}
				caption={{
					text: formatter.formatShortDate(measuredAt, currentTime),
					timeText: formatter.formatTime(measuredAt),
				}}
				className="rounded-none shadow-none"
			>
				{otherColumns.length > 0 && (
					<View className="gap-1">
						{otherColumns.map((column) => {
							const value = getColumnValue(column, values);
							return (
								<View
									key={column.id}
									className="flex-row flex-wrap justify-between gap-x-4"
								>
									<Text variant="small" tone="muted" className="max-w-full">
										{column.name}
									</Text>
									<Text
										variant="smallLabel"
										tone={value === undefined ? 'muted' : 'foreground'}
										className="max-w-full"
									>
										{value === undefined
											? t`Empty`
											: formatValueText(formatter, column, value)}
									</Text>
								</View>
							);
						})}
					</View>
				)}
				{note !== undefined && (
					<Text variant="smallNote" tone="muted">
						{note}
					</Text>
				)}
			</ReadingCard>
		</View>
	);
}
