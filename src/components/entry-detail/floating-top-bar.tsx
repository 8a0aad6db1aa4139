import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';

import { TopicTitle } from '@/components/entry-editor/topic-title';
import { navigateBack } from '@/components/layout/navigate-back';
import { TOP_BAR_HEIGHT } from '@/components/layout/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface FloatingTopBarProps {
	readonly topic: TopicSnapshot;
	/** Gives the bar a background and a title, for content to scroll under. */
	readonly isOpaque: boolean;
	readonly onOpenMenu: () => void;
}

/** The back and menu buttons, over an entry's photo or banner. */
export function FloatingTopBar({ topic, isOpaque, onOpenMenu }: FloatingTopBarProps): ReactNode {
	const { t } = useLingui();
	const insets = useSafeAreaInsets();
	const variant = isOpaque ? 'plain' : 'overPhoto';
	return (
		<View
			className={cn(
				'absolute inset-x-0 top-0 z-10 flex-row items-center px-4',
				isOpaque && 'bg-background',
			)}
			style={{ paddingTop: insets.top, height: insets.top + TOP_BAR_HEIGHT }}
		>
			<IconButton
				icon={ChevronLeft}
				variant={variant}
				accessibilityLabel={t`Back`}
				onPress={navigateBack}
			/>
			<View className="flex-1 items-center">{isOpaque && <TopicTitle topic={topic} />}</View>
			<IconButton
				icon={EllipsisVertical}
				variant={variant}
				accessibilityLabel={t`Entry options`}
				onPress={onOpenMenu}
			/>
		</View>
	);
}
