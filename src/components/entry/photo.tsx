import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { ImageViewProps } from '@/adapters/images';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-app';

interface PhotoProps {
	readonly uri: string;
	readonly contentFit?: ImageViewProps['contentFit'];
}

/** Fills its parent with a photo, or says that the photo cannot be shown. */
export function Photo({ uri, contentFit = 'cover' }: PhotoProps): ReactNode {
	const { t } = useLingui();
	const { ImageView } = useAdapters().images;
	// A URI rather than a flag, because lists recycle this component for other photos.
	const [failedUri, setFailedUri] = useState<string>();

	if (failedUri === uri) {
		return (
			<View className="absolute inset-0 items-center justify-center gap-1 bg-default">
				<Icon icon={ImageOff} size={24} tone="muted" />
				<Text variant="caption" tone="muted">{t`Photo unavailable`}</Text>
			</View>
		);
	}
	return (
		<View className={cn('absolute inset-0', contentFit === 'cover' && 'bg-default')}>
			<ImageView
				uri={uri}
				contentFit={contentFit}
				accessibilityLabel={t`Photo`}
				onError={() => setFailedUri(uri)}
			/>
		</View>
	);
}
