import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatValueText } from '@/domain/format/value-format';
import { useFormatter } from '@/hooks/use-formatter';
import type { AnswerPoint } from '@tare/protocol/community/answer';
import type { FieldDef } from '@tare/protocol/field';

import { formatReadingTime } from './request-text';

interface AnswerPointRowProps {
	readonly field: FieldDef;
	readonly point: AnswerPoint;
	readonly senderName?: string;
	readonly currentTime: number;
}

/** One row of an answer's table, as both its sender and the requester see it. */
export function AnswerPointRow({
	field,
	point,
	senderName,
	currentTime,
}: AnswerPointRowProps): ReactNode {
	const formatter = useFormatter();
	return (
		<View accessible className="min-h-11 flex-row items-center gap-3 py-2">
			<View className="flex-[3]">
				{senderName !== undefined && <Text variant="small">{senderName}</Text>}
				<Text variant="small" tone="muted" className="tabular-nums">
					{formatReadingTime(formatter, point.measuredAt, currentTime)}
				</Text>
			</View>
			<Text variant="smallLabel" className="flex-[2] text-right tabular-nums">
				{formatValueText(formatter, field, point.value)}
			</Text>
		</View>
	);
}
