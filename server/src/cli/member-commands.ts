import type { Command } from 'commander';

import { formatTime, printTable } from './print-table';
import { runWithContext } from './run-with-context';
import type { ServiceContext } from '../services/context';
import { removeMember } from '../services/member-service';

async function printMembers({ store }: ServiceContext): Promise<void> {
	const members = await store.listMembers();
	const rows = members.map(({ publicKey, status, joinedAt, displayName }) => [
		publicKey,
		status,
		formatTime(joinedAt),
		displayName,
	]);
	printTable(['KEY', 'STATUS', 'JOINED', 'NAME'], rows);
}

export function addMemberCommands(program: Command): void {
	const group = program.command('members').description('list or remove members');
	group
		.command('list')
		.description('list current and former members')
		.action(() => runWithContext(printMembers));
	group
		.command('remove <key>')
		.description('remove a member and close their connections')
		.action(async (key: string) => {
			await runWithContext((context) => removeMember(context, key));
			console.log(`Removed member ${key}`);
		});
}
