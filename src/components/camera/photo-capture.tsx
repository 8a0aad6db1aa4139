import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { PhotoCameraHandle } from '@/adapters/camera';
import { ModalScreen } from '@/components/layout/modal-screen';
import { Touchable } from '@/components/ui/touchable';
import { useAdapters } from '@/hooks/use-app';

import { CameraGate } from './camera-gate';

interface ViewfinderProps {
	/** Receives a temporary file, which the callee deletes. */
	readonly onCapture: (temporaryUri: string) => void;
	readonly onError: () => void;
}

function Viewfinder({ onCapture, onError }: ViewfinderProps): ReactNode {
	const { t } = useLingui();
	const { camera, errorLog } = useAdapters();
	const { PhotoCamera } = camera;
	const cameraRef = useRef<PhotoCameraHandle>(null);
	const [isReady, setIsReady] = useState(false);
	const [isCapturing, setIsCapturing] = useState(false);
	const isDisabled = !isReady || isCapturing;

	function takePhoto(): void {
		setIsCapturing(true);
		cameraRef.current?.takePhoto().then(onCapture, (error: unknown) => {
			errorLog.logError(error);
			onError();
		});
	}

	return (
		<>
			<View className="grow overflow-hidden rounded-3xl bg-black">
				<PhotoCamera ref={cameraRef} onReady={() => setIsReady(true)} onError={onError} />
			</View>
			<Touchable
				aria-label={t`Take photo`}
				disabled={isDisabled}
				onPress={takePhoto}
				className={cn(
					'mt-5 size-20 self-center rounded-full border-4 border-accent p-1',
					isDisabled && 'opacity-40',
				)}
			>
				<View className="flex-1 rounded-full bg-accent" />
			</Touchable>
		</>
	);
}

interface PhotoCaptureProps extends Pick<ViewfinderProps, 'onCapture'> {
	readonly onClose: () => void;
}

/** Covers the current screen with the camera for as long as it is mounted. */
export function PhotoCapture({ onCapture, onClose }: PhotoCaptureProps): ReactNode {
	const { t } = useLingui();
	return (
		<ModalScreen title={t`Camera`} onClose={onClose}>
			<CameraGate
				deniedDescription={t`Allow camera access in your phone’s settings to take a photo.`}
			>
				{(onError) => <Viewfinder onCapture={onCapture} onError={onError} />}
			</CameraGate>
		</ModalScreen>
	);
}
