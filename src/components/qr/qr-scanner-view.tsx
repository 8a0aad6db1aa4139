import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { CameraGate } from '@/components/camera/camera-gate';
import { useAdapters } from '@/hooks/use-app';

interface QrScannerViewProps {
	/** Called once per code, until another code is scanned or the view is mounted again. */
	readonly onScan: (text: string) => void;
}

/** A square viewfinder as wide as its parent, or the reason why the camera is unavailable. */
export function QrScannerView({ onScan }: QrScannerViewProps): ReactNode {
	const { t } = useLingui();
	const { QrScanner } = useAdapters().camera;
	const lastTextRef = useRef<string>(undefined);

	function handleScan(text: string): void {
		if (text === lastTextRef.current) return;
		lastTextRef.current = text;
		onScan(text);
	}

	return (
		<CameraGate
			deniedDescription={t`Allow camera access in your phone’s settings to scan a QR code.`}
		>
			{(onError) => (
				<View
					accessible
					role="img"
					aria-label={t`Camera view for scanning a QR code`}
					className="aspect-square w-full overflow-hidden rounded-3xl bg-black"
				>
					<QrScanner onScan={handleScan} onError={onError} />
					<View className="absolute inset-0 items-center justify-center">
						<View className="h-[62%] w-[62%] rounded-3xl border-2 border-white" />
					</View>
				</View>
			)}
		</CameraGate>
	);
}
