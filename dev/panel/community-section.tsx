import axios from 'axios';
import { type ReactNode, useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';

import { CheckboxRow, PanelSection, SelectRow } from './controls';
import type { SectionProps } from './panel-props';
import type { StandInState, Switches } from '../community/switches';

const COMMUNITY_ORIGIN = 'http://127.0.0.1:8787';
const DELAY_OPTIONS = [
	[0, 'None'],
	[2 * SECOND_MS, '2 s'],
	[12 * SECOND_MS, '12 s (times out)'],
] as const;

/** Resolves to undefined if the community stand-in is not running. */
function fetchCommunityState(): Promise<StandInState | undefined> {
	return axios.get<StandInState>(`${COMMUNITY_ORIGIN}/dev/state`).then(
		(response) => response.data,
		() => undefined,
	);
}

export function CommunitySection({ setAnswers }: SectionProps): ReactNode {
	const [state, setState] = useState<StandInState>();

	useEffect(() => {
		void fetchCommunityState().then(setState);
	}, []);

	if (!state) {
		return (
			<PanelSection title="Community">
				<p>
					Start it with <code>npm run dev:community</code>.
				</p>
				<div className="panel-actions">
					<button onClick={() => void fetchCommunityState().then(setState)}>
						Check again
					</button>
				</div>
			</PanelSection>
		);
	}

	const { invitationLink, switches } = state;

	function updateSwitches(changes: Partial<Switches>): void {
		const nextSwitches = { ...switches, ...changes };
		setState({ invitationLink, switches: nextSwitches });
		axios
			.put(`${COMMUNITY_ORIGIN}/dev/switches`, nextSwitches)
			.catch(() => setState(undefined));
	}

	return (
		<PanelSection title="Community">
			<div className="panel-actions">
				<button
					onClick={() =>
						setAnswers({ qrText: invitationLink, clipboardText: invitationLink })
					}
				>
					Use invitation as QR code and clipboard
				</button>
			</div>
			<SelectRow
				label="Delay"
				value={switches.delayMs}
				options={DELAY_OPTIONS}
				onChange={(delayMs) => updateSwitches({ delayMs })}
			/>
			<CheckboxRow
				label="Offline"
				value={switches.isOffline}
				onChange={(isOffline) => updateSwitches({ isOffline })}
			/>
			<CheckboxRow
				label="Refuses writes"
				value={switches.isRefusing}
				onChange={(isRefusing) => updateSwitches({ isRefusing })}
			/>
		</PanelSection>
	);
}
