import { createStore, type UseStore } from 'idb-keyval';

export type DeviceDatabases = Readonly<Record<'values' | 'secrets' | 'files', UseStore>>;

/** Opens the IndexedDB databases that hold one simulated phone's data. */
export function openDeviceDatabases(deviceName: string): DeviceDatabases {
	return {
		values: createStore(`tare/${deviceName}/values`, 'values'),
		secrets: createStore(`tare/${deviceName}/secrets`, 'secrets'),
		files: createStore(`tare/${deviceName}/files`, 'files'),
	};
}
