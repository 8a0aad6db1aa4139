import { summarizeError } from '../error-reporting';
import { UsageError } from '../errors';

/**
 * Runs an entry point, then exits once its output is written. The exit is explicit because
 * Socket.IO's PostgreSQL adapter retries forever if it is closed while connecting.
 */
export async function runProgram(program: () => Promise<unknown>): Promise<void> {
	try {
		await program();
	} catch (error) {
		console.error(error instanceof UsageError ? error.message : summarizeError(error));
		process.exitCode = 1;
	}
	process.stdout.write('', () => process.exit());
}
