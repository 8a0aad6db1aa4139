import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitUntil } from '../../../test/support/wait-until';

const SERVER_DIRECTORY = path.join(__dirname, '../..');
const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)/;

/** Only signed, never dialled: clients connect to each instance's loopback port. */
export const PUBLIC_URL = 'https://community.test';

export interface Script {
	readonly output: { stdout: string; stderr: string };
	readonly waitForExit: () => Promise<number | null>;
	/** Resolves with the URL that the script reports once it listens. */
	readonly waitForUrl: () => Promise<string>;
	readonly stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export function buildEnvironment(databaseUrl: string): Record<string, string> {
	return {
		DATABASE_URL: databaseUrl,
		PUBLIC_URL,
		COMMUNITY_NAME: 'Test Club',
		COMMUNITY_DESCRIPTION: 'A community for tests.',
		HOST: '127.0.0.1',
		PORT: '0',
	};
}

/** Runs a TypeScript file of server/ in its own process. */
export function spawnScript(
	args: readonly string[],
	environment: Record<string, string> = {},
): Script {
	const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
		cwd: SERVER_DIRECTORY,
		env: { ...process.env, ...environment },
	});
	const output = { stdout: '', stderr: '' };
	child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
	child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
	const exitCode = once(child, 'close').then(() => child.exitCode);

	return {
		output,
		waitForExit: () => exitCode,
		async waitForUrl() {
			await waitUntil(() => LISTENING_PATTERN.test(output.stderr) || child.exitCode !== null);
			const url = LISTENING_PATTERN.exec(output.stderr)?.[1];
			if (!url)
				throw new Error(`${args.join(' ')} exited before listening: ${output.stderr}`);
			return url;
		},
		stop(signal = 'SIGKILL') {
			child.kill(signal);
			return exitCode;
		},
	};
}
