import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { FooterFade } from '@/components/ui/edge-fade';
import { ListCell } from '@/components/ui/list-cell';
import { LoadingMessage } from '@/components/ui/state-message';
import { useConnectionStatus } from '@/hooks/community/use-community';
import { useFormatter } from '@/hooks/use-formatter';

import { ConnectionNotice } from './connection-notice';
import { useDeferredRows } from './use-deferred-rows';

interface SectionListProps<Row> extends Pick<
	FlashListProps<Row>,
	'getItemType' | 'ListFooterComponent'
> {
	readonly communityId: string;
	readonly rows: readonly Row[];
	readonly getKey: (row: Row) => string;
	readonly renderRow: (row: Row) => ReactNode;
	/** Replaces the list and its action button while there are no rows. */
	readonly emptyState: ReactNode;
	readonly actionLabel: string;
	readonly onAction: () => void;
}

/** The cards of one of a community's sections, with the connection notice and an action button. */
export function SectionList<Row>({
	communityId,
	rows,
	getKey,
	renderRow,
	emptyState,
	actionLabel,
	onAction,
	...listProps
}: SectionListProps<Row>): ReactNode {
	const { t } = useLingui();
	const insets = useSafeAreaInsets();
	const { state } = useConnectionStatus(communityId);
	const listRef = useRef<FlashListRef<Row>>(null);
	const { shownRows, deferredRowCount, handleScroll } = useDeferredRows(rows, getKey);
	const count = useFormatter().formatNumber(deferredRowCount);

	if (rows.length === 0) {
		return (
			<ScrollBody>
				<ConnectionNotice communityId={communityId} />
				{state === 'connecting' ? <LoadingMessage label={t`Loading…`} /> : emptyState}
			</ScrollBody>
		);
	}
	return (
		<View className="flex-1" style={{ paddingBottom: insets.bottom }}>
			<FlashList
				CellRendererComponent={ListCell}
				{...listProps}
				ref={listRef}
				data={shownRows}
				keyExtractor={getKey}
				onScroll={handleScroll}
				renderItem={({ item: row }) => <View className="py-1.5">{renderRow(row)}</View>}
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={<ConnectionNotice communityId={communityId} />}
				contentContainerStyle={{
					paddingHorizontal: 16,
					paddingBottom: 12,
				}}
			/>
			<FooterFade />
			{deferredRowCount > 0 && (
				<View className="absolute top-2 self-center rounded-full shadow-xl">
					<Button
						isCompact
						icon={ArrowUp}
						label={t`${plural(deferredRowCount, {
							one: `${count} new`,
							other: `${count} new`,
						})}`}
						onPress={() => listRef.current?.scrollToTop({ animated: true })}
					/>
				</View>
			)}
			{state !== 'refused' && (
				<Button icon={Plus} label={actionLabel} className="mx-4 my-2" onPress={onAction} />
			)}
		</View>
	);
}
