import type { Unsubscribe } from './unsubscribe';

/**
 * The iOS `inactive` state, which Face ID causes, counts as foreground. Android reports background
 * while a picker, a permission dialog or the PIN screen is open.
 */
export interface AppLifecycle {
	isForeground(): boolean;
	/** Calls `listener` only when the value changes. */
	subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
