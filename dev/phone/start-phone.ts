import { clear } from 'idb-keyval';

import { registerApp } from '@/register-app';

import { simulateFontScale } from './font-scale';
import { simulateInputFocus } from './input-focus';
import { consumeLaunchOptions } from './launch-options';
import { createPhoneController } from './phone-controller';
import { renderSystemBars } from './system-bars';
import { SAMPLE_DATA_SETS } from '../sample-data/sample-data-sets';
import { writeSampleData } from '../sample-data/write-sample-data';
import { createAnswerStore } from '../stand-ins/answers';
import { openDeviceDatabases } from '../stand-ins/databases';
import { createPreviewAdapters } from '../stand-ins/preview-adapters';

/** Prepares the simulated phone as the URL's launch options ask, then starts the app on it. */
export async function startPhone(): Promise<void> {
	const { device: deviceName, reset, sampleData, displayName, standIns } = consumeLaunchOptions();
	const databases = openDeviceDatabases(deviceName);
	const answerStore = createAnswerStore(deviceName);
	const adapters = createPreviewAdapters(deviceName, databases, answerStore);
	const answers = { ...answerStore.getState(), ...standIns };

	if (reset || sampleData) {
		await Promise.all(Object.values(databases).map((database) => clear(database)));
		await adapters.notifications.clearNotifications();
	}
	if (sampleData) {
		answerStore.setState({ ...answers, isStorageWriteFailing: false, isDiskFull: false });
		await writeSampleData(adapters, displayName, SAMPLE_DATA_SETS[sampleData].createTopics());
	}
	answerStore.setState(answers);

	simulateFontScale(answerStore);
	simulateInputFocus();
	renderSystemBars(adapters.clock);
	registerApp(adapters, (app) => {
		window.tarePhone = createPhoneController(
			{ deviceName, app, adapters, answerStore },
			databases,
		);
		window.parent.dispatchEvent(new Event('tarephone'));
	});
}
