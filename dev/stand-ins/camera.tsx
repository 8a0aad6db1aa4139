import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { useStore } from 'zustand';

import type { Camera, PhotoCameraProps, QrScannerProps } from '@/adapters/camera';
import type { FileSystem } from '@/adapters/file-system';

import type { AnswerStore } from './answers';
import { writeCacheFile } from './browser-files';
import { PICTURE_SIDE_LENGTH, renderPicture } from '../pictures/canvas';
import { drawEspresso } from '../pictures/espresso';

const SCAN_INTERVAL_MS = 300;

interface CameraDependencies {
	readonly fileSystem: FileSystem;
	readonly answerStore: AnswerStore;
}

function drawViewfinder(canvas: HTMLCanvasElement | null): void {
	const context = canvas?.getContext('2d');
	if (context) drawEspresso(context);
}

function PhotoCamera({
	ref,
	onReady,
	onError,
	fileSystem,
	answerStore,
}: PhotoCameraProps & CameraDependencies): ReactNode {
	const isFailing = useStore(answerStore, (answers) => answers.isCameraFailing);
	const reportStatus = useEffectEvent((hasFailed: boolean) =>
		hasFailed ? onError() : onReady(),
	);

	useEffect(() => {
		reportStatus(isFailing);
	}, [isFailing]);
	useImperativeHandle(ref, () => ({
		takePhoto: () => writeCacheFile(fileSystem, 'photo.jpg', renderPicture(drawEspresso)),
	}));

	return (
		<canvas
			ref={drawViewfinder}
			className="stand-in-image"
			width={PICTURE_SIDE_LENGTH}
			height={PICTURE_SIDE_LENGTH}
		/>
	);
}

function QrScanner({
	onScan,
	onError,
	answerStore,
}: QrScannerProps & Pick<CameraDependencies, 'answerStore'>): ReactNode {
	const scanFrame = useEffectEvent(() => {
		const { isCameraFailing, qrText } = answerStore.getState();
		if (isCameraFailing) onError();
		else if (qrText) onScan(qrText);
	});

	useEffect(() => {
		const intervalId = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, []);

	return <div className="stand-in-image stand-in-scanner" />;
}

export function createPreviewCamera(fileSystem: FileSystem, answerStore: AnswerStore): Camera {
	return {
		requestPermission: () => Promise.resolve(answerStore.getState().cameraPermission),
		PhotoCamera: (props) => (
			<PhotoCamera {...props} fileSystem={fileSystem} answerStore={answerStore} />
		),
		QrScanner: (props) => <QrScanner {...props} answerStore={answerStore} />,
	};
}
