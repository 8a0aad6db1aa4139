import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicBadge } from '@/components/community/topic-badge';
import { Avatar } from '@/components/messages/avatar';
import { DeliveryStatus } from '@/components/sharing/delivery-status';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getItemState } from '@/domain/sharing/outbox-item';
import type { RequestDetails } from '@/hooks/community/use-data-requests';
import { useOutboxItem } from '@/hooks/sharing/use-unsent-item';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDateRange, describeRequestState } from './request-text';

interface RequestCardProps {
	readonly details: RequestDetails;
	readonly onPress: () => void;
}

export function RequestCard({ details, onPress }: RequestCardProps): ReactNode {
	const { t } = useLingui();
	const { request, topic, field, state, authorName, isOwn, answers } = details;
	const formatter = useFormatter();
	const item = useOutboxItem(request.id);
	const answerCount = answers.length;
	const count = formatter.formatNumber(answerCount);
	return (
		<Touchable onPress={onPress} className="active:opacity-80">
			<Card className="gap-3 p-4">
				<View className="flex-row items-center gap-3">
					<TopicBadge topic={topic.snapshot} />
					<View className="flex-1">
						<Text variant="label">{field.name}</Text>
						<Text variant="small" tone="muted">
							{`${topic.snapshot.name} · ${describeDateRange(formatter, request)}`}
						</Text>
					</View>
				</View>
				{request.payload.note !== undefined && (
					<Text variant="smallNote" tone="muted" numberOfLines={2}>
						{request.payload.note}
					</Text>
				)}
				<View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t border-separator pt-3">
					<View className="shrink flex-row items-center gap-2">
						<Avatar size="small" name={authorName} colorKey={request.authorKey} />
						<Text variant="caption" tone="muted" className="shrink">
							{isOwn
								? t`${plural(answerCount, {
										one: `You asked · ${count} answer`,
										other: `You asked · ${count} answers`,
									})}`
								: t`From ${authorName}`}
						</Text>
					</View>
					{item ? (
						<DeliveryStatus state={getItemState(item)} failure={item.failure} />
					) : (
						<Text
							variant="caption"
							tone={state === 'open' ? 'foreground' : 'muted'}
							className="font-medium"
						>
							{describeRequestState(formatter, details)}
						</Text>
					)}
				</View>
			</Card>
		</Touchable>
	);
}
