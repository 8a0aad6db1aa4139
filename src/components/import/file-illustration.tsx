import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TopicBanner } from '@/components/topic/topic-banner';
import { Card } from '@/components/ui/card';
import type { TopicColor } from '@tare/protocol/topic-appearance';

const BANNER_HEIGHT = 168;
const BANNER_VALUES = [2, 3.4, 2.6, 4.2, 3.8, 5.6, 4.8, 5.2, 7, 6.2, 8, 7.4];

interface FileIllustrationProps {
	readonly color: TopicColor;
	/** The banner has a fixed height, so this text must not scale. */
	readonly children: ReactNode;
}

/** A decorative example of the file to pick, on a banner. */
export function FileIllustration({ color, children }: FileIllustrationProps): ReactNode {
	return (
		<Card aria-hidden>
			<TopicBanner color={color} values={BANNER_VALUES} height={BANNER_HEIGHT} />
			<View className="absolute inset-0 items-center justify-center">
				<Card className="w-60 -rotate-2 rounded-2xl">{children}</Card>
			</View>
		</Card>
	);
}
