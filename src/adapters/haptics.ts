export type HapticEffect = 'success' | 'error' | 'selection';

export interface Haptics {
	/** Does nothing on a phone without a vibration motor. */
	playEffect(effect: HapticEffect): void;
}
