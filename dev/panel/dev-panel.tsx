import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CommunitySection } from './community-section';
import { PanelSection } from './controls';
import { ExternalStorageSection } from './external-storage-section';
import { NotificationSection } from './notification-section';
import type { PanelProps } from './panel-props';
import {
	InputSection,
	NetworkSection,
	PermissionSection,
	StorageSection,
	SystemSection,
} from './stand-in-sections';
import { SAMPLE_DATA_SETS } from '../sample-data/sample-data-sets';

function openPhoneTab(form: FormData): void {
	window.open(
		`/?device=${encodeURIComponent(form.get('device') as string)}`,
		'_blank',
		'noopener',
	);
}

export function DevPanel({ phone, onRestart }: PanelProps): ReactNode {
	const answers = useStore(phone.answerStore);
	const sectionProps = { phone, answers, onRestart, setAnswers: phone.answerStore.setState };

	return (
		<>
			<header>
				<h1>Tare preview</h1>
				<p>Phone “{phone.deviceName}”</p>
			</header>
			<div className="panel-columns">
				<PanelSection title="Phone">
					<div className="panel-actions">
						<button onClick={() => onRestart()}>Restart app</button>
						<button onClick={() => onRestart('?reset')}>Reset phone</button>
					</div>
					<form className="panel-actions" action={openPhoneTab}>
						<input
							type="text"
							name="device"
							aria-label="Name of the other phone"
							defaultValue="second"
							required
						/>
						<button>Open another phone</button>
					</form>
				</PanelSection>
				<PanelSection title="Replace with sample data">
					<div className="panel-actions">
						{Object.entries(SAMPLE_DATA_SETS).map(([name, { label }]) => (
							<button key={name} onClick={() => onRestart(`?sampleData=${name}`)}>
								{label}
							</button>
						))}
					</div>
				</PanelSection>
				<SystemSection {...sectionProps} />
				<PermissionSection {...sectionProps} />
				<InputSection {...sectionProps} />
				<StorageSection {...sectionProps} />
				<ExternalStorageSection {...sectionProps} />
				<NetworkSection {...sectionProps} />
				<CommunitySection {...sectionProps} />
				<NotificationSection {...sectionProps} />
			</div>
		</>
	);
}
