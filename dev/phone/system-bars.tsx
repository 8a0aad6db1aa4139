import './system-bars.css';

import { format } from 'date-fns/format';
import { type ReactNode, useSyncExternalStore } from 'react';

import type { Clock } from '@/adapters/clock';
import { SECOND_MS } from '@/domain/time';

import { renderInBody } from '../render-in-body';

function subscribeToSeconds(listener: () => void): () => void {
	const intervalId = setInterval(listener, SECOND_MS);
	return () => clearInterval(intervalId);
}

function SystemBars({ clock }: { readonly clock: Clock }): ReactNode {
	const time = useSyncExternalStore(subscribeToSeconds, () => format(clock.getTime(), 'H:mm'));

	// CSS prints `data-time`, so that a test's text query cannot match it.
	return (
		<div aria-hidden className="system-bars" data-time={time}>
			<svg width="50" height="14" fill="none" stroke="currentColor" strokeLinecap="round">
				<path d="M1.5 5a9.6 9.6 0 0 1 13.6 0M4.4 8.2a5.5 5.5 0 0 1 7.8 0" strokeWidth="2" />
				<path d="M8.3 11.4h0" strokeWidth="3.2" />
				<rect x="23.5" y="1.5" width="22" height="11" rx="3.2" opacity="0.5" />
				<rect x="25.5" y="3.5" width="18" height="7" rx="1.4" fill="currentColor" />
				<path d="M47.6 5.6v2.8" strokeWidth="1.4" opacity="0.5" />
			</svg>
		</div>
	);
}

/** Draws a status bar and a home bar over the safe-area insets that preview.css sets. */
export function renderSystemBars(clock: Clock): void {
	renderInBody('system-bars', <SystemBars clock={clock} />);
}
