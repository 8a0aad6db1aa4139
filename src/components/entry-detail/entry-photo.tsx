import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryFigures } from '@/components/entry/entry-figures';
import { Photo } from '@/components/entry/photo';
import { ViewDataBadge } from '@/components/entry/reading-card';
import { TOP_BAR_HEIGHT } from '@/components/layout/top-bar';
import { EdgeFade } from '@/components/ui/edge-fade';
import { Touchable } from '@/components/ui/touchable';
import { getSummaryValues } from '@/domain/entry-summary';
import type { FieldValues } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

const WINDOW_HEIGHT_FRACTION = 0.45;

interface EntryPhotoProps {
	readonly uri: string;
	readonly topic: TopicSnapshot;
	readonly values: FieldValues;
	readonly isDataInitiallyVisible: boolean;
}

/** Pressing the photo shows or hides the entry's values over it. Its top stays free for buttons. */
export function EntryPhoto({
	uri,
	topic,
	values,
	isDataInitiallyVisible,
}: EntryPhotoProps): ReactNode {
	const { t } = useLingui();
	const insets = useSafeAreaInsets();
	const { height: windowHeight } = useWindowDimensions();
	const [isDataVisible, setIsDataVisible] = useState(isDataInitiallyVisible);
	const hasValues = getSummaryValues(topic, values).length > 0;
	return (
		<View
			className="justify-end"
			style={{
				minHeight: windowHeight * WINDOW_HEIGHT_FRACTION,
				paddingTop: insets.top + TOP_BAR_HEIGHT,
			}}
		>
			<Photo uri={uri} />
			{/* Keeps the status bar legible. */}
			<EdgeFade edge="top" height={insets.top + TOP_BAR_HEIGHT} opacity={0.65} />
			{hasValues && isDataVisible && (
				<View className="m-4 rounded-3xl bg-black/70 p-4">
					<EntryFigures topic={topic} values={values} tone="white" />
				</View>
			)}
			{hasValues && (
				<Touchable
					aria-label={isDataVisible ? t`Hide data` : t`View data`}
					onPress={() => setIsDataVisible(!isDataVisible)}
					className="absolute inset-0"
				>
					{!isDataVisible && <ViewDataBadge />}
				</Touchable>
			)}
		</View>
	);
}
