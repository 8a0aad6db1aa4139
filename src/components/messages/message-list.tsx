import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListCell } from '@/components/ui/list-cell';
import type { Message } from '@/domain/message';
import type { Contact } from '@/hooks/messages/use-contact';
import { useCurrentTime } from '@/hooks/use-current-time';

import { MessageItem } from './message-item';
import { createMessageRows, type MessageRow } from './message-rows';

/** Allows for rounding in scroll offsets, in points. */
const END_TOLERANCE = 4;
/** The distance from the end beyond which a button offers the way back, in points. */
const END_BUTTON_DISTANCE = 40;

interface MessageListProps {
	readonly contact: Contact;
	/** Oldest first. */
	readonly messages: readonly Message[];
}

/** Opens at the newest message, and stays there until the user scrolls back. */
export function MessageList({ contact, messages }: MessageListProps): ReactNode {
	const { t } = useLingui();
	const currentTime = useCurrentTime();
	const listRef = useRef<FlashListRef<MessageRow>>(null);
	const isAtEndRef = useRef(true);
	const scrollOffsetRef = useRef(0);
	const [isScrolledBack, setIsScrolledBack] = useState(false);
	const lastOutgoingId = messages.findLast(({ direction }) => direction === 'outgoing')?.id;

	// Sending returns to the end from any position, once the content has grown.
	useEffect(() => {
		isAtEndRef.current = true;
	}, [lastOutgoingId]);

	function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
		const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
		const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
		// The keyboard and new messages also move the end away, but only the user scrolls back.
		if (distanceToEnd < END_TOLERANCE) isAtEndRef.current = true;
		else if (contentOffset.y < scrollOffsetRef.current) isAtEndRef.current = false;
		scrollOffsetRef.current = contentOffset.y;
		setIsScrolledBack(!isAtEndRef.current && distanceToEnd > END_BUTTON_DISTANCE);
	}

	function scrollToEnd(): void {
		isAtEndRef.current = true;
		listRef.current?.scrollToEnd({ animated: false });
	}

	function handleResize(): void {
		if (isAtEndRef.current) scrollToEnd();
	}

	return (
		<View className="flex-1" onLayout={handleResize}>
			<FlashList
				CellRendererComponent={ListCell}
				ref={listRef}
				data={createMessageRows(messages)}
				renderItem={({ item }) => (
					<MessageItem {...item} contact={contact} currentTime={currentTime} />
				)}
				keyExtractor={({ message }) => message.id}
				getItemType={({ message }) => (message.entryId ? 'attachment' : 'text')}
				maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
				onScroll={handleScroll}
				onContentSizeChange={handleResize}
				keyboardDismissMode="interactive"
				keyboardShouldPersistTaps="handled"
			/>
			{isScrolledBack && (
				<View className="absolute right-4 bottom-2 rounded-full shadow-xl">
					<IconButton
						variant="filled"
						icon={ChevronDown}
						accessibilityLabel={t`Go to the newest message`}
						onPress={scrollToEnd}
					/>
				</View>
			)}
		</View>
	);
}
