import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { useAdapters } from '@/hooks/use-app';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'failed';

interface CameraGateProps {
	/** Completes "Allow camera access in your phone’s settings to …", such as "take a photo". */
	readonly purpose: string;
	/** Renders the camera view, which reports its failure to `onError`. */
	readonly children: (onError: () => void) => ReactNode;
}

/** Requests the camera permission on mounting, and shows the camera or why it is unavailable. */
export function CameraGate({ purpose, children }: CameraGateProps): ReactNode {
	const { camera, system } = useAdapters();
	const [status, setStatus] = useState<CameraStatus>('requesting');

	// Retrying on each return to the foreground would loop: Android's permission dialog causes one.
	useEffect(() => {
		if (status !== 'requesting') return;
		camera.requestPermission().then(setStatus, () => setStatus('failed'));
	}, [camera, status]);

	if (status === 'requesting') return <LoadingMessage label="Starting the camera…" />;
	if (status === 'granted') return children(() => setStatus('failed'));

	const isDenied = status === 'denied';
	return (
		<StateMessage
			icon={CameraOff}
			title={isDenied ? 'Camera access is off' : 'The camera didn’t start'}
			description={
				isDenied
					? `Allow camera access in your phone’s settings to ${purpose}.`
					: 'Close any other app that is using it, then try again.'
			}
		>
			{isDenied && (
				<Button label="Open Settings" onPress={() => void system.openSettings()} />
			)}
			<Button
				variant={isDenied ? 'secondary' : 'primary'}
				label="Try again"
				onPress={() => setStatus('requesting')}
			/>
		</StateMessage>
	);
}
