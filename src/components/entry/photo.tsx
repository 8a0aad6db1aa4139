import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-app';

interface PhotoProps {
	readonly uri: string;
}

/** Covers its parent with a photo, or says that the photo cannot be shown. */
export function Photo({ uri }: PhotoProps): ReactNode {
	const { ImageView } = useAdapters().images;
	// A URI rather than a flag, because lists recycle this component for other photos.
	const [failedUri, setFailedUri] = useState<string>();

	if (failedUri === uri) {
		return (
			<View className="absolute inset-0 items-center justify-center gap-1 bg-default">
				<Icon icon={ImageOff} size={24} tone="muted" />
				<Text variant="caption" tone="muted">
					Photo unavailable
				</Text>
			</View>
		);
	}
	return (
		<View className="absolute inset-0 bg-default">
			<ImageView
				uri={uri}
				contentFit="cover"
				accessibilityLabel="Photo"
				onError={() => setFailedUri(uri)}
			/>
		</View>
	);
}
