export type ConfirmResult = 'confirmed' | 'rejected' | 'no-screen-lock';

/** Asks for the owner's fingerprint, face or device PIN. */
export interface Confirm {
	/** `prompt` is shown to the user. */
	authenticateOwner(prompt: string): Promise<ConfirmResult>;
	hasScreenLock(): Promise<boolean>;
}
