import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { TOPIC_TONES } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import { TOPIC_COLORS, type TopicColor } from '@tare/protocol/topic-appearance';

const SIZES = {
	small: { className: 'size-6', textVariant: 'caption' },
	medium: { className: 'size-10', textVariant: 'label' },
	large: { className: 'size-24', textVariant: 'pageTitle' },
} as const;

function selectColor(colorKey: string): TopicColor {
	const checksum = utf8ToBytes(colorKey).reduce((sum, byte) => sum + byte, 0);
	return TOPIC_COLORS[checksum % TOPIC_COLORS.length] ?? 'slate';
}

interface AvatarProps {
	readonly name: string;
	/** Decides the colour. A public key keeps it stable when the person's name changes. */
	readonly colorKey: string;
	readonly size?: keyof typeof SIZES;
	/** Adds a dot to a medium avatar. */
	readonly isPresent?: boolean;
}

/** A person's initial on a coloured disc. It is decorative: show the name beside it. */
export function Avatar({ name, colorKey, size = 'medium', isPresent }: AvatarProps): ReactNode {
	const { light, dark } = TOPIC_TONES[selectColor(colorKey)];
	const { className, textVariant } = SIZES[size];
	const [initial] = name.trim().toUpperCase();
	return (
		<View
			aria-hidden
			className={cn('items-center justify-center rounded-full', className)}
			style={{ backgroundColor: light }}
		>
			<Text variant={textVariant} maxFontSizeMultiplier={1.3} style={{ color: dark }}>
				{initial}
			</Text>
			{isPresent && (
				<View className="absolute -right-0.5 -bottom-0.5 size-3.5 rounded-full border-2 border-surface bg-success" />
			)}
		</View>
	);
}
