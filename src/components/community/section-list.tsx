import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollBody } from '@/components/layout/scroll-body';
import { ACTION_BUTTON_CLEARANCE, ActionButton } from '@/components/ui/action-button';
import { LoadingMessage } from '@/components/ui/state-message';
import { useConnectionStatus } from '@/hooks/community/use-community';

import { ConnectionNotice } from './connection-notice';

interface SectionListProps<Row> extends Pick<
	FlashListProps<Row>,
	'keyExtractor' | 'getItemType' | 'ListFooterComponent'
> {
	readonly communityId: string;
	readonly rows: readonly Row[];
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
	renderRow,
	emptyState,
	actionLabel,
	onAction,
	...listProps
}: SectionListProps<Row>): ReactNode {
	const insets = useSafeAreaInsets();
	const isConnecting = useConnectionStatus(communityId).state === 'connecting';

	if (rows.length === 0) {
		return (
			<ScrollBody>
				<ConnectionNotice communityId={communityId} />
				{isConnecting ? <LoadingMessage label="Loading…" /> : emptyState}
			</ScrollBody>
		);
	}
	return (
		<>
			<FlashList
				{...listProps}
				data={rows}
				renderItem={({ item: row }) => <View className="py-1.5">{renderRow(row)}</View>}
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={<ConnectionNotice communityId={communityId} />}
				contentContainerStyle={{
					paddingHorizontal: 16,
					paddingBottom: ACTION_BUTTON_CLEARANCE + insets.bottom,
				}}
			/>
			<ActionButton
				accessibilityLabel={actionLabel}
				bottomInset={insets.bottom}
				onPress={onAction}
			/>
		</>
	);
}
