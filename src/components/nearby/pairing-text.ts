import { msg } from '@lingui/core/macro';

import type { TitledMessage } from '@/components/ui/titled-message';
import type { PairingFailureCode, PairingState } from '@/services/nearby/nearby-state';

export const SUSPENSION_TEXT: TitledMessage = {
	title: msg`Pairing is paused`,
	description: msg`Five attempts in a row didn’t finish. If they weren’t yours, someone on this Wi-Fi may be interfering.`,
};

const CANCELLATION_TEXT: TitledMessage = {
	title: msg`Pairing cancelled`,
	description: msg`The other person cancelled, or saw a different code. Nothing was saved.`,
};

const DISCONNECTION_TEXT: TitledMessage = {
	title: msg`Connection lost`,
	description: msg`Nothing was saved. Keep this screen open on both phones and try again.`,
};

const FAILURE_TEXTS: Record<PairingFailureCode, TitledMessage> = {
	mismatch: {
		title: msg`Not paired`,
		description: msg`Different codes mean that you reached another phone, or that someone on this Wi-Fi is interfering. Nothing was saved.`,
	},
	cancelled: CANCELLATION_TEXT,
	declined: CANCELLATION_TEXT,
	disconnected: DISCONNECTION_TEXT,
	'invalid-frame': DISCONNECTION_TEXT,
	suspended: SUSPENSION_TEXT,
	timeout: {
		title: msg`Time ran out`,
		description: msg`Both phones need to answer and confirm within two minutes. Nothing was saved.`,
	},
	unreachable: {
		title: msg`No answer`,
		description: msg`Check that both phones are on the same Wi-Fi with Nearby on. Guest networks often keep phones apart.`,
	},
	'not-accepting': {
		title: msg`They’re not ready`,
		description: msg`Ask them to open People, then Nearby, and to keep that screen open.`,
	},
	busy: {
		title: msg`One at a time`,
		description: msg`One of the phones is already pairing. Only one of you needs to start.`,
	},
	'not-paired': DISCONNECTION_TEXT,
	'unsupported-version': {
		title: msg`Update Tare`,
		description: msg`These two versions of Tare can’t pair. Update it on both phones.`,
	},
	'storage-failed': {
		title: msg`Couldn’t save`,
		description: msg`This phone couldn’t store the pairing. Pair again.`,
	},
};

export function describePairing(pairing: PairingState): TitledMessage {
	const peerName = pairing.target?.displayName;
	switch (pairing.phase) {
		case 'connecting':
			return {
				title: msg`Connecting…`,
				description: msg`A six-digit code will appear on both phones.`,
			};
		case 'comparing':
		case 'confirmed':
			return {
				title: msg`Same code on both?`,
				description:
					peerName === undefined
						? msg`Check that the other phone shows these six digits before you confirm.`
						: msg`Check that ${peerName} shows these six digits before you confirm.`,
			};
		case 'paired':
			return {
				title: msg`Paired`,
				description: msg`You can now send each other entries and messages.`,
			};
		case 'reconnected':
			return {
				title: msg`Connected`,
				description: msg`You’re already paired, so there’s no code to check.`,
			};
		case 'failed':
			return FAILURE_TEXTS[pairing.failureCode];
	}
}
