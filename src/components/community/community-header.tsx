import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { TopBar } from '@/components/layout/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Community } from '@/domain/community/community';
import { getMembersHref } from '@/hooks/community/community-hrefs';

import { CommunityMenu } from './community-menu';
import { ConnectionSummary } from './connection-summary';
import { MemberAvatars } from './members/member-avatars';

/** A longer name is set smaller, so that it fits two lines on the narrowest phone. */
const MAX_LARGE_NAME_LENGTH = 22;

interface CommunityHeaderProps {
	readonly community: Community;
}

/** It does not scroll, so its text grows less than the content's with the phone's text size. */
export function CommunityHeader({ community }: CommunityHeaderProps): ReactNode {
	const { t } = useLingui();
	const { id: communityId, name } = community;
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const isNameLong = name.length > MAX_LARGE_NAME_LENGTH;

	const buttons = (
		<>
			<Touchable className="py-0.5" onPress={() => router.push(getMembersHref(communityId))}>
				<View className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-surface pr-3 pl-1.5 shadow-surface">
					<MemberAvatars communityId={communityId} />
					<Text variant="smallLabel" maxFontSizeMultiplier={1.3}>{t`Members`}</Text>
				</View>
			</Touchable>
			<IconButton
				icon={EllipsisVertical}
				accessibilityLabel={t`Community options`}
				onPress={() => setIsMenuOpen(true)}
			/>
		</>
	);

	return (
		<>
			<TopBar trailing={buttons} />
			<View className="px-5">
				<Text
					role="heading"
					variant="title"
					maxFontSizeMultiplier={1}
					className={cn(isNameLong && 'text-2xl leading-8')}
				>
					{name}
				</Text>
				<ConnectionSummary communityId={communityId} />
			</View>
			<CommunityMenu
				community={community}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</>
	);
}
