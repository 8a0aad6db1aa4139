import { startAlertClockCorrection } from '@/services/alert/clock-correction';
import {
	type BackupScheduler,
	startBackupScheduler,
} from '@/services/automatic-backup/backup-scheduler';
import {
	type CommunityConnections,
	startCommunityConnections,
} from '@/services/community/community-connections';
import { type OneTapService, startOneTapService } from '@/services/entry/one-tap-service';
import { type NearbyService, startNearbyService } from '@/services/nearby/nearby-service';
import { startOutboxExpiry } from '@/services/outbox/outbox-expiry';
import { createTransferStore, type TransferStore } from '@/services/outbox/transfer-store';
import {
	type ReminderScheduler,
	startReminderScheduler,
} from '@/services/reminder/reminder-scheduler';
import type { ServiceContext } from '@/services/service-context';

import { type AppLock, startAppLock } from './app-lock';

/** An open journal with its background services. */
export interface Services extends ServiceContext {
	readonly appLock: AppLock;
	readonly backups: BackupScheduler;
	readonly nearby: NearbyService;
	readonly communities: CommunityConnections;
	readonly oneTap: OneTapService;
	readonly reminders: ReminderScheduler;
	readonly transferStore: TransferStore;
	/** Stops the background services, then closes the journal. */
	stop(): Promise<void>;
}

export function startServices(context: ServiceContext): Services {
	const transferStore = createTransferStore();
	const backgroundServices = {
		appLock: startAppLock(context),
		nearby: startNearbyService(context, transferStore),
		communities: startCommunityConnections(context, transferStore),
		oneTap: startOneTapService(context),
		reminders: startReminderScheduler(context),
		alertClockCorrection: startAlertClockCorrection(context),
		outboxExpiry: startOutboxExpiry(context),
		backups: startBackupScheduler(context),
	};

	async function stopServices(): Promise<void> {
		for (const service of Object.values(backgroundServices)) await service.stop();
		await context.journal.close();
	}

	return { ...context, ...backgroundServices, transferStore, stop: stopServices };
}
