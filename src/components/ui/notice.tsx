import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
	readonly icon: LucideIcon;
	readonly isError?: boolean;
	readonly children: string;
}

/** A short fact or error beside the content that it concerns. */
export function Notice({ icon, isError = false, children }: NoticeProps): ReactNode {
	const tone = isError ? 'danger' : 'muted';
	useAnnouncement(isError ? children : undefined);
	return (
		<View role={isError ? 'alert' : undefined} className="flex-row gap-2 px-1">
			<View className="h-5 justify-center">
				<Icon icon={icon} size={16} tone={tone} />
			</View>
			<Text variant="small" tone={tone} className="flex-1">
				{children}
			</Text>
		</View>
	);
}
