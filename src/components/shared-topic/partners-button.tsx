import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatList } from '@/components/ui/common-text';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { isOpenLink } from '@/domain/shared-topic/partner-link';
import { getPartnersHref } from '@/hooks/shared-topic/link-hrefs';
import { useTopicLinks } from '@/hooks/shared-topic/use-topic-links';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

interface PartnersButtonProps {
	readonly topicId: string;
	readonly isCompact: boolean;
}

/** Names, in a topic's top bar, the people with whom it is kept. */
export function PartnersButton({ topicId, isCompact }: PartnersButtonProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const isNarrowWindow = useIsNarrowWindow();
	const partnerNames = useTopicLinks(topicId)
		.filter(isOpenLink)
		.map(({ name }) => name);
	const partnerCount = partnerNames.length;
	if (partnerCount === 0) return null;

	const names = formatList(formatter, partnerNames);
	const count = formatter.formatNumber(partnerCount);
	const buttonProps = {
		icon: UsersRound,
		accessibilityLabel: t`Kept together with ${names}`,
		onPress: () => router.push(getPartnersHref(topicId)),
	};
	if (isCompact || isNarrowWindow) return <IconButton {...buttonProps} />;
	return (
		<View className="mr-2 max-w-32">
			<Pill
				isSingleLine
				label={
					partnerCount > 1
						? t`${plural(partnerCount, { one: `${count} person`, other: `${count} people` })}`
						: names
				}
				{...buttonProps}
			/>
		</View>
	);
}
