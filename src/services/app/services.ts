import {
	type CommunityConnections,
	startCommunityConnections,
} from '@/services/community/community-connections';
import { type NearbyService, startNearbyService } from '@/services/nearby/nearby-service';
import { startOutboxExpiry } from '@/services/outbox/outbox-expiry';
import {
	type ReminderScheduler,
	startReminderScheduler,
} from '@/services/reminder/reminder-scheduler';
import type { ServiceContext } from '@/services/service-context';

/** An open journal with its background services. */
export interface Services extends ServiceContext {
	readonly nearby: NearbyService;
	readonly communities: CommunityConnections;
	readonly reminders: ReminderScheduler;
	/** Stops the background services, then closes the journal. */
	stop(): Promise<void>;
}

export function startServices(context: ServiceContext): Services {
	const nearby = startNearbyService(context);
	const communities = startCommunityConnections(context);
	const reminders = startReminderScheduler(context);
	const backgroundServices = [nearby, communities, reminders, startOutboxExpiry(context)];

	async function stopServices(): Promise<void> {
		for (const service of backgroundServices) await service.stop();
		await context.journal.close();
	}

	return { ...context, nearby, communities, reminders, stop: stopServices };
}
