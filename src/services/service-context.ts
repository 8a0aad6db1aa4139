import type { Adapters } from '@/adapters/adapters';
import type { Journal } from '@/stores/journal';

/** The dependencies that every service function receives. */
export interface ServiceContext {
	readonly adapters: Adapters;
	readonly journal: Journal;
}

/** Work that runs for as long as the journal is open. */
export interface BackgroundService {
	/** After this resolves, the service sends, schedules and writes nothing more. */
	stop(): Promise<void> | void;
}
