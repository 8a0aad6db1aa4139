import { range } from 'd3-array';
import type { ReactNode } from 'react';

import { TopicBanner } from '@/components/topic/topic-banner';
import type { TopicAppearance } from '@/domain/topic-appearance';
import { TOPIC_ICONS } from '@tare/protocol/topic-appearance';

const VALUE_COUNT = 32;

interface DecorativeBannerProps {
	readonly appearance: TopicAppearance;
	readonly height: number;
}

/** Previews a topic's colours with two superimposed waves, whose phase depends on the icon. */
export function DecorativeBanner({ appearance, height }: DecorativeBannerProps): ReactNode {
	const phase = TOPIC_ICONS.indexOf(appearance.icon);
	const values = range(VALUE_COUNT).map(
		(index) => Math.sin(index / 5 + phase * 2) + Math.sin(index / 2 + phase * 5) / 2,
	);
	return <TopicBanner color={appearance.color} values={values} height={height} />;
}
