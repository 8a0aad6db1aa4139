import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { joinNames } from '@/components/sharing/sharing-text';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { isOpenLink } from '@/domain/shared-topic/partner-link';
import { getPartnersHref } from '@/hooks/shared-topic/link-hrefs';
import { useTopicLinks } from '@/hooks/shared-topic/use-topic-links';

/** In a narrower window, at the default text size, the top bar has no room for a name. */
const MIN_LABEL_WINDOW_WIDTH = 360;

interface PartnersButtonProps {
	readonly topicId: string;
	readonly isCompact: boolean;
}

/** Names, in a topic's top bar, the people with whom it is kept. */
export function PartnersButton({ topicId, isCompact }: PartnersButtonProps): ReactNode {
	const { width, fontScale } = useWindowDimensions();
	const names = useTopicLinks(topicId)
		.filter(isOpenLink)
		.map(({ name }) => name);
	if (names.length === 0) return null;

	const buttonProps = {
		icon: UsersRound,
		accessibilityLabel: `Kept together with ${joinNames(names)}`,
		onPress: () => router.push(getPartnersHref(topicId)),
	};
	if (isCompact || width / fontScale < MIN_LABEL_WINDOW_WIDTH)
		return <IconButton {...buttonProps} />;
	return (
		<View className="mr-2 max-w-32">
			<Pill
				isSingleLine
				label={names.length > 1 ? `${names.length} people` : joinNames(names)}
				{...buttonProps}
			/>
		</View>
	);
}
