import type { PairingFailureCode, PairingState } from '@/services/nearby/nearby-state';

interface PairingText {
	readonly title: string;
	readonly description: string;
}

export const SUSPENSION_TEXT: PairingText = {
	title: 'Pairing is paused',
	description:
		'Five attempts in a row didn’t finish. If they weren’t yours, someone on this Wi-Fi may be interfering.',
};

const CANCELLATION_TEXT: PairingText = {
	title: 'Pairing cancelled',
	description: 'The other person cancelled, or saw a different code. Nothing was saved.',
};

const DISCONNECTION_TEXT: PairingText = {
	title: 'Connection lost',
	description: 'Nothing was saved. Keep this screen open on both phones and try again.',
};

const FAILURE_TEXTS: Record<PairingFailureCode, PairingText> = {
	mismatch: {
		title: 'Not paired',
		description:
			'Different codes mean that you reached another phone, or that someone on this Wi-Fi is interfering. Nothing was saved.',
	},
	cancelled: CANCELLATION_TEXT,
	declined: CANCELLATION_TEXT,
	disconnected: DISCONNECTION_TEXT,
	'invalid-frame': DISCONNECTION_TEXT,
	suspended: SUSPENSION_TEXT,
	timeout: {
		title: 'Time ran out',
		description:
			'Both phones need to answer and confirm within two minutes. Nothing was saved.',
	},
	unreachable: {
		title: 'No answer',
		description:
			'Check that both phones are on the same Wi-Fi with Nearby on. Guest networks often keep phones apart.',
	},
	'not-accepting': {
		title: 'They’re not ready',
		description: 'Ask them to open People, then Nearby, and to keep that screen open.',
	},
	busy: {
		title: 'One at a time',
		description: 'One of the phones is already pairing. Only one of you needs to start.',
	},
	'not-paired': DISCONNECTION_TEXT,
	'unsupported-version': {
		title: 'Update Tare',
		description: 'These two versions of Tare can’t pair. Update it on both phones.',
	},
	'storage-failed': {
		title: 'Couldn’t save',
		description: 'Check that your phone has free space, then pair again.',
	},
};

export function describePairing(pairing: PairingState): PairingText {
	const peerName = pairing.target?.displayName ?? 'the other phone';
	switch (pairing.phase) {
		case 'connecting':
			return {
				title: 'Connecting…',
				description: 'A six-digit code will appear on both phones.',
			};
		case 'comparing':
		case 'confirmed':
			return {
				title: 'Same code on both?',
				description: `Check that ${peerName} shows these six digits before you confirm.`,
			};
		case 'paired':
			return {
				title: 'Paired',
				description: 'You can now send each other entries and messages.',
			};
		case 'reconnected':
			return {
				title: 'Connected',
				description: 'You’re already paired, so there’s no code to check.',
			};
		case 'failed':
			return FAILURE_TEXTS[pairing.failureCode];
	}
}
