import type { SampleDataName } from '../sample-data/sample-data-sets';
import type { StandInAnswers } from '../stand-ins/answers';

const DEVICE_NAME_KEY = 'tare/device-name';

/** The preview's query parameters. */
export interface LaunchOptions {
	/** Selects the simulated phone. The tab remembers it. */
	readonly device: string;
	/** Erases the phone's data, keys, files and notifications. */
	readonly reset: boolean;
	/** Resets the phone, completes onboarding and writes the named data set. */
	readonly sampleData?: SampleDataName;
	/** The name with which `sampleData` completes onboarding. */
	readonly displayName: string;
	/** JSON in the URL. */
	readonly standIns: Partial<StandInAnswers>;
}

/** Removes the options from the URL, so that neither the router nor a reload sees them. */
export function consumeLaunchOptions(): LaunchOptions {
	const url = new URL(window.location.href);

	function consumeParameter(name: keyof LaunchOptions): string | undefined {
		const value = url.searchParams.get(name);
		url.searchParams.delete(name);
		return value ?? undefined;
	}

	const options = {
		device: consumeParameter('device') ?? sessionStorage.getItem(DEVICE_NAME_KEY) ?? 'main',
		reset: consumeParameter('reset') !== undefined,
		sampleData: consumeParameter('sampleData') as SampleDataName | undefined,
		displayName: consumeParameter('displayName') ?? 'Home barista',
		standIns: JSON.parse(consumeParameter('standIns') ?? '{}') as Partial<StandInAnswers>,
	};
	sessionStorage.setItem(DEVICE_NAME_KEY, options.device);
	window.history.replaceState(window.history.state, '', url);
	return options;
}
