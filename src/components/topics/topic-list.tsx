import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Button } from '@/components/ui/button';
import { ListCell } from '@/components/ui/list-cell';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Topic } from '@/domain/topic';
import { useAdapters } from '@/hooks/use-app';
import { useSheetItem } from '@/hooks/use-sheet-item';

import { TopicCard } from './topic-card';
import { TopicMenu } from './topic-menu';

interface TopicListProps {
	readonly topics: readonly Topic[];
}

export function TopicList({ topics }: TopicListProps): ReactNode {
	const { haptics } = useAdapters();
	const { item: menuTopic, openSheet, sheetProps } = useSheetItem<Topic>();
	const listRef = useRef<FlashListRef<Topic>>(null);
	useScrollToTop(listRef);

	function openMenu(topic: Topic): void {
		haptics.playEffect('selection');
		openSheet(topic);
	}

	return (
		<>
			<FlashList
				CellRendererComponent={ListCell}
				ref={listRef}
				data={topics}
				keyExtractor={({ id }) => id}
				renderItem={({ item: topic }) => (
					<View className="pb-3">
						<TopicCard topic={topic} onLongPress={() => openMenu(topic)} />
					</View>
				)}
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={
					<View className="pt-4 pb-2">
						<PageTitle
							title="Topics"
							trailing={
								<Button
									isCompact
									label="New topic"
									onPress={() => router.push('/topic/new')}
								/>
							}
						/>
					</View>
				}
				ListFooterComponent={
					<ListGroup>
						<ListRow
							icon={FileSpreadsheet}
							title="Import a spreadsheet"
							description="Bring in older records"
							onPress={() => router.push('/import')}
						/>
					</ListGroup>
				}
				contentContainerStyle={{
					paddingHorizontal: 16,
					paddingBottom: 24,
				}}
			/>
			{menuTopic && <TopicMenu topic={menuTopic} {...sheetProps} />}
		</>
	);
}
