import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/entry/photo';
import { ModalScreen } from '@/components/layout/modal-screen';

interface PhotoViewerProps {
	readonly uri: string;
	readonly onClose: () => void;
}

/** Shows a photo without cropping it. */
export function PhotoViewer({ uri, onClose }: PhotoViewerProps): ReactNode {
	const { t } = useLingui();
	return (
		<ModalScreen title={t`Photo`} onClose={onClose}>
			<View className="-mx-4 grow">
				<Photo uri={uri} contentFit="contain" />
			</View>
		</ModalScreen>
	);
}
