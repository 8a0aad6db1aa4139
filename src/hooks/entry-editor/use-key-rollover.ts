import { useState } from 'react';

export interface KeyRollover {
	readonly beginKey: (character: string) => void;
	readonly endKey: (character: string, isTap: boolean) => void;
}

function createKeyRollover(typeCharacter: (character: string) => void): KeyRollover {
	let pendingCharacter: string | undefined;
	return {
		beginKey(character) {
			if (pendingCharacter !== undefined) typeCharacter(pendingCharacter);
			pendingCharacter = character;
		},
		endKey(character, isTap) {
			if (character !== pendingCharacter) return;
			pendingCharacter = undefined;
			if (isTap) typeCharacter(character);
		},
	};
}

/**
 * Types a key on its release, or as soon as the next key goes down, as the system keyboards do.
 * Overlapping touches are therefore typed in the order in which they began. `typeCharacter` is
 * read once.
 */
export function useKeyRollover(typeCharacter: (character: string) => void): KeyRollover {
	const [rollover] = useState(() => createKeyRollover(typeCharacter));
	return rollover;
}
