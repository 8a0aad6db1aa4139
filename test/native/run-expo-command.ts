import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const OFFLINE_ENVIRONMENT = {
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_UNSTABLE_BONJOUR: '0',
};

/** Runs one of Expo's executables without network access, and returns its standard output. */
export function runExpoCommand(
	executableName: 'expo' | 'expo-modules-autolinking',
	args: readonly string[],
	workingDirectory = PROJECT_DIRECTORY,
): string {
	return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', executableName), args, {
		cwd: workingDirectory,
		env: { ...process.env, ...OFFLINE_ENVIRONMENT },
		encoding: 'utf8',
	});
}

/** Returns the parsed output of one of `expo-modules-autolinking`'s commands. */
export function runAutolinking(command: string, platform: string, workingDirectory?: string) {
	const args = [command, '--platform', platform, '--json'];
	return JSON.parse(runExpoCommand('expo-modules-autolinking', args, workingDirectory));
}
