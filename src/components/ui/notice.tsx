import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

const LINE_HEIGHT = 20;

interface NoticeProps {
	readonly icon: LucideIcon;
	readonly isError?: boolean;
	readonly maxFontSizeMultiplier?: number;
	readonly children: string;
}

/** A short fact or error beside the content that it concerns. */
export function Notice({
	icon,
	isError = false,
	maxFontSizeMultiplier,
	children,
}: NoticeProps): ReactNode {
	const tone = isError ? 'danger' : 'muted';
	const fontScale = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier ?? Infinity);
	useAnnouncement(isError ? children : undefined);
	return (
		<View role={isError ? 'alert' : undefined} className="flex-row gap-2 px-1">
			<View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
				<Icon icon={icon} size={16} tone={tone} />
			</View>
			<Text
				variant="small"
				tone={tone}
				maxFontSizeMultiplier={maxFontSizeMultiplier}
				className="flex-1"
			>
				{children}
			</Text>
		</View>
	);
}
