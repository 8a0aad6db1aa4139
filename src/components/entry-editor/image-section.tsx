import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PhotoCapture } from '@/components/camera/photo-capture';
import { Photo } from '@/components/entry/photo';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Pill, PillRow } from '@/components/ui/pill';
import type { EditorForm } from '@/hooks/entry-editor/use-entry-form';
import type { ImageActions } from '@/hooks/entry-editor/use-image-actions';
import { useAdapters } from '@/hooks/use-app';
import { getPhotoUri } from '@/services/entry/photo-service';

import { ImageStatus } from './image-status';

interface ImageSectionProps {
	readonly form: EditorForm;
	readonly actions: ImageActions;
}

/** The entry's photo and "Read from screenshot". */
export function ImageSection({ form, actions }: ImageSectionProps): ReactNode {
	const { t } = useLingui();
	const { photoFileName } = form.draft;
	const adapters = useAdapters();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [isCameraOpen, setIsCameraOpen] = useState(false);

	function pickScreenshot(): void {
		Keyboard.dismiss();
		actions.pickScreenshot();
	}

	function attachCapturedPhoto(temporaryUri: string): void {
		setIsCameraOpen(false);
		actions.attachPhoto(temporaryUri);
	}

	function removePhoto(): void {
		form.updateDraft((draft) => ({ ...draft, photoFileName: undefined }));
	}

	return (
		<View className="gap-3 pt-2">
			<PillRow>
				<Pill
					icon={Camera}
					label={t`Photo`}
					isDisabled={actions.isPending}
					onPress={() => setIsMenuOpen(true)}
				/>
				{form.resolvedDraft.fieldStates.length > 0 && (
					<Pill
						icon={ScanText}
						label={t`Read from screenshot`}
						isDisabled={actions.isPending}
						onPress={pickScreenshot}
					/>
				)}
			</PillRow>
			<ImageStatus form={form} actions={actions} />
			{photoFileName !== undefined && (
				<Card className="h-44 items-end p-2">
					<Photo uri={getPhotoUri(adapters, photoFileName)} />
					<IconButton
						icon={X}
						variant="overPhoto"
						accessibilityLabel={t`Remove photo`}
						onPress={removePhoto}
					/>
				</Card>
			)}
			<MenuSheet
				title={photoFileName ? t`Replace the photo` : t`Add a photo`}
				description={t`Its location and other hidden details are removed.`}
				items={[
					{ title: t`Take a photo`, icon: Camera, onPress: () => setIsCameraOpen(true) },
					{ title: t`Choose a photo`, icon: Images, onPress: actions.pickPhoto },
				]}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
			{isCameraOpen && (
				<PhotoCapture
					onCapture={attachCapturedPhoto}
					onClose={() => setIsCameraOpen(false)}
				/>
			)}
		</View>
	);
}
