import { useLingui } from '@lingui/react/macro';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { useAdapters } from '@/hooks/use-app';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'failed';

interface CameraGateProps {
	/** Says where to allow camera access, and what for. */
	readonly deniedDescription: string;
	/** Renders the camera view, which reports its failure to `onError`. */
	readonly children: (onError: () => void) => ReactNode;
}

/** Requests the camera permission on mounting, and shows the camera or why it is unavailable. */
export function CameraGate({ deniedDescription, children }: CameraGateProps): ReactNode {
	const { t } = useLingui();
	const { camera, errorLog, system } = useAdapters();
	const [status, setStatus] = useState<CameraStatus>('requesting');

	// Retrying on each return to the foreground would loop: Android's permission dialog causes one.
	useEffect(() => {
		if (status !== 'requesting') return;
		camera.requestPermission().then(setStatus, (error: unknown) => {
			errorLog.logError(error);
			setStatus('failed');
		});
	}, [camera, errorLog, status]);

	if (status === 'requesting') return <LoadingMessage label={t`Starting the camera…`} />;
	if (status === 'granted') return children(() => setStatus('failed'));

	const isDenied = status === 'denied';
	return (
		<StateMessage
			icon={CameraOff}
			title={isDenied ? t`Camera access is off` : t`The camera didn’t start`}
			description={
				isDenied
					? deniedDescription
					: t`Close any other app that is using it, then try again.`
			}
		>
			{isDenied && (
				<Button label={t`Open Settings`} onPress={() => void system.openSettings()} />
			)}
			<Button
				variant={isDenied ? 'secondary' : 'primary'}
				label={t`Try again`}
				onPress={() => setStatus('requesting')}
			/>
		</StateMessage>
	);
}
