import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TopBar } from '@/components/layout/top-bar';
import type { HeaderLayout } from '@/components/library/use-header-layout';
import { PartnersButton } from '@/components/shared-topic/partners-button';
import { TopicMenu } from '@/components/topics/topic-menu';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Topic } from '@/domain/topic';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

const MAX_FONT_SCALE = 1.3;

interface TopicTopBarProps {
	readonly topic: Topic;
	readonly headerLayout: HeaderLayout;
}

/** Names the topic once the page title has scrolled away. */
export function TopicTopBar({ topic, headerLayout }: TopicTopBarProps): ReactNode {
	const { t } = useLingui();
	const { scrollOffset, collapseDistance } = headerLayout;
	const isNarrowWindow = useIsNarrowWindow();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [isTitleHidden, setIsTitleHidden] = useState(false);
	useAnimatedReaction(
		() => scrollOffset.get() > (collapseDistance * 2) / 3,
		(isHidden, wasHidden) => {
			if (isHidden !== Boolean(wasHidden)) scheduleOnRN(setIsTitleHidden, isHidden);
		},
	);
	const openNewEntry = (): void => router.push(`/entry/new?topicId=${topic.id}`);
	const actions = (
		<>
			<PartnersButton topicId={topic.id} isCompact={isTitleHidden} />
			{isTitleHidden && isNarrowWindow ? (
				<IconButton
					variant="primary"
					icon={Plus}
					accessibilityLabel={t`New entry`}
					onPress={openNewEntry}
				/>
			) : (
				<Button
					isCompact
					icon={Plus}
					label={t`New entry`}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					onPress={openNewEntry}
				/>
			)}
			<IconButton
				icon={EllipsisVertical}
				accessibilityLabel={t`Topic actions`}
				onPress={() => setIsMenuOpen(true)}
			/>
		</>
	);
	return (
		<>
			<TopBar trailing={actions}>
				{isTitleHidden && (
					<Text
						role="heading"
						variant="label"
						numberOfLines={1}
						maxFontSizeMultiplier={MAX_FONT_SCALE}
						className="max-w-full self-start"
					>
						{topic.name}
					</Text>
				)}
			</TopBar>
			<TopicMenu
				topic={topic}
				offersNewEntry={false}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				onConfirmDeletion={() => router.dismissAll()}
			/>
		</>
	);
}
