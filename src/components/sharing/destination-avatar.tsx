import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/messages/avatar';
import { Icon } from '@/components/ui/icon';
import type { Destination } from '@/domain/sharing/destination';

interface DestinationAvatarProps {
	readonly destination: Destination;
	readonly name: string;
}

export function DestinationAvatar({ destination, name }: DestinationAvatarProps): ReactNode {
	if (destination.kind !== 'community')
		return <Avatar name={name} colorKey={destination.publicKey} />;
	return (
		<View className="size-10 items-center justify-center rounded-full bg-default">
			<Icon icon={Globe} />
		</View>
	);
}
