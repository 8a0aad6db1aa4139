import './panel.css';

import { type ReactNode, useEffect, useRef, useState } from 'react';

import { DevPanel } from './dev-panel';
import type { PhoneController } from '../phone/phone-controller';
import { renderInBody } from '../render-in-body';

/** Keeps the address bar on the phone's route, so that a reload returns to it. */
function mirrorLocation(phoneWindow: Window): void {
	function copyLocation(): void {
		const url = new URL(phoneWindow.location.href);
		url.searchParams.set('device', phoneWindow.tarePhone.deviceName);
		window.history.replaceState(null, '', url);
	}

	copyLocation();
	phoneWindow.navigation.addEventListener('currententrychange', copyLocation);
}

function HostPage({ initialUrl }: { readonly initialUrl: string }): ReactNode {
	const frameRef = useRef<HTMLIFrameElement>(null);
	const [phone, setPhone] = useState<PhoneController>();

	useEffect(() => {
		function connectPhone(): void {
			const phoneWindow = frameRef.current?.contentWindow;
			if (!phoneWindow) return;
			document.title = `Tare · ${phoneWindow.tarePhone.deviceName}`;
			mirrorLocation(phoneWindow);
			setPhone(phoneWindow.tarePhone);
		}

		window.addEventListener('tarephone', connectPhone);
		return () => window.removeEventListener('tarephone', connectPhone);
	}, []);

	function restartApp(query = ''): void {
		setPhone(undefined);
		frameRef.current?.contentWindow?.location.replace(`/${query}`);
	}

	return (
		<>
			<iframe ref={frameRef} title="Phone" src={initialUrl} />
			<aside aria-label="Dev panel">
				{phone ? (
					<DevPanel phone={phone} onRestart={restartApp} />
				) : (
					<p role="status">Starting the phone…</p>
				)}
			</aside>
		</>
	);
}

/** Shows the app in an iframe, which gives it a phone's window size, beside the dev panel. */
export function renderHostPage(): void {
	renderInBody('host-page', <HostPage initialUrl={window.location.href} />);
}
