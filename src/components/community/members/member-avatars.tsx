import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Avatar } from '@/components/messages/avatar';
import { useActiveMembers } from '@/hooks/community/use-community';

const MAX_AVATAR_COUNT = 3;

interface MemberAvatarsProps {
	readonly communityId: string;
}

/** A few overlapping avatars, for a parent with the surface colour. */
export function MemberAvatars({ communityId }: MemberAvatarsProps): ReactNode {
	const members = useActiveMembers(communityId).slice(0, MAX_AVATAR_COUNT);
	return (
		<View className="flex-row">
			{members.map(({ publicKey, displayName }, index) => (
				<View
					key={publicKey}
					className={cn('rounded-full bg-surface p-0.5', index > 0 && '-ml-1.5')}
				>
					<Avatar size="small" name={displayName} colorKey={publicKey} />
				</View>
			))}
		</View>
	);
}
