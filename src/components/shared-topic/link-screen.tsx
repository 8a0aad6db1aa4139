import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TopBar } from '@/components/layout/top-bar';
import { TopicIcon } from '@/components/topic/topic-icon';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useJournal } from '@/hooks/use-journal';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface LinkScreenProps {
	readonly topic: TopicSnapshot;
	readonly title: string;
	readonly description?: string;
	readonly footer?: ReactNode;
	readonly children: ReactNode;
}

/** The frame of each Keep together screen. Its content counts entries, so it waits for all of them. */
export function LinkScreen({
	topic,
	title,
	description,
	footer,
	children,
}: LinkScreenProps): ReactNode {
	const { t } = useLingui();
	const isFullyLoaded = useJournal((state) => state.isFullyLoaded);
	return (
		<Screen>
			<TopBar>
				<View className="max-w-full flex-row items-center gap-2">
					<TopicIcon topic={topic} size={18} />
					<Text variant="label" numberOfLines={1} className="shrink">
						{topic.name}
					</Text>
				</View>
			</TopBar>
			<ScrollBody footer={isFullyLoaded && footer}>
				<View className="px-1">
					<Text role="heading" variant="title">
						{title}
					</Text>
					{description !== undefined && (
						<Text variant="small" tone="muted">
							{description}
						</Text>
					)}
				</View>
				{isFullyLoaded ? children : <LoadingMessage label={t`Opening your journal…`} />}
			</ScrollBody>
		</Screen>
	);
}
