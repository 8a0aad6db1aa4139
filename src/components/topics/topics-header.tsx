import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';

/** In a narrower window, measured in unscaled text, the labelled button does not fit beside the title. */
const MIN_LABELLED_BUTTON_WIDTH = 370;
/** A longer translation of the label does not fit beside the title at that width. */
const MAX_LABEL_LENGTH = 10;

interface TopicsHeaderProps {
	readonly canReorder: boolean;
}

export function TopicsHeader({ canReorder }: TopicsHeaderProps): ReactNode {
	const { t } = useLingui();
	const { width, fontScale } = useWindowDimensions();
	const openNewTopic = (): void => router.push('/topic/new');
	const label = t`New topic`;
	const isLabelShown =
		width / fontScale >= MIN_LABELLED_BUTTON_WIDTH && label.length <= MAX_LABEL_LENGTH;
	const buttons = (
		<View className="flex-row items-center gap-1">
			{isLabelShown ? (
				<Button isCompact icon={Plus} label={label} onPress={openNewTopic} />
			) : (
				<IconButton
					variant="primary"
					icon={Plus}
					accessibilityLabel={label}
					onPress={openNewTopic}
				/>
			)}
			{canReorder && (
				<IconButton
					icon={ArrowUpDown}
					accessibilityLabel={t`Reorder topics`}
					onPress={() => router.push('/topic/order')}
				/>
			)}
		</View>
	);
	return <PageTitle title={t`Topics`} trailing={buttons} />;
}
