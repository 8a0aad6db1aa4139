import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TOPIC_TONES } from '@/components/topic/topic-palette';
import { Text } from '@/components/ui/text';
import { TOPIC_COLORS, type TopicColor } from '@tare/protocol/topic-appearance';

function selectColor(colorKey: string): TopicColor {
	const checksum = utf8ToBytes(colorKey).reduce((sum, byte) => sum + byte, 0);
	return TOPIC_COLORS[checksum % TOPIC_COLORS.length] ?? 'slate';
}

interface AvatarProps {
	readonly name: string;
	/** Decides the colour. A public key keeps it stable when the person's name changes. */
	readonly colorKey: string;
}

/** A person's initial on a coloured disc. It is decorative: show the name beside it. */
export function Avatar({ name, colorKey }: AvatarProps): ReactNode {
	const { light, dark } = TOPIC_TONES[selectColor(colorKey)];
	const [initial] = name.trim().toUpperCase();
	return (
		<View
			aria-hidden
			className="size-10 items-center justify-center rounded-full"
			style={{ backgroundColor: light }}
		>
			<Text variant="label" maxFontSizeMultiplier={1.3} style={{ color: dark }}>
				{initial}
			</Text>
		</View>
	);
}
