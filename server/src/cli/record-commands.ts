import type { Command } from 'commander';

import type { PayloadByKind, RecordKind } from '@tare/protocol/community/records';

import { createIntegerParser, parseIdArgument } from './arguments';
import { formatTime, printTable } from './print-table';
import { runWithContext } from './run-with-context';
import { readPayload } from '../services/record-rows';
import { removeRecord } from '../services/record-service';
import type { RecordRow } from '../store/rows';
import type { HistoryFilter, StoreReader } from '../store/store';

const MAX_LISTED_RECORD_COUNT = 10_000;
const MAX_EXCERPT_LENGTH = 60;

function getPayloadText(payload: PayloadByKind[RecordKind]): string {
	if ('snapshot' in payload) return payload.snapshot.name;
	return 'text' in payload ? payload.text : (payload.note ?? '');
}

/** Takes several queries if the records are large. */
async function listNewestRecords(reader: StoreReader, filter: HistoryFilter): Promise<RecordRow[]> {
	const rows = await reader.listHistory(filter);
	const before = rows.at(-1)?.createdSequence;
	const limit = filter.limit - rows.length;
	if (before === undefined || limit === 0) return rows;
	return [...rows, ...(await listNewestRecords(reader, { ...filter, before, limit }))];
}

async function printRecords(reader: StoreReader, kind: RecordKind, limit: number): Promise<void> {
	const records = await listNewestRecords(reader, { kind, limit });
	const members = await reader.listMembers();
	const nameByKey = new Map(members.map((member) => [member.publicKey, member.displayName]));
	const rows = records.map((record) => {
		const text = getPayloadText(readPayload(kind, record));
		const authorName = nameByKey.get(record.authorKey) ?? '';
		return [
			record.id,
			formatTime(record.receivedAt),
			authorName,
			text.slice(0, MAX_EXCERPT_LENGTH),
		];
	});
	printTable(['ID', 'RECEIVED', 'AUTHOR', 'TEXT'], rows);
}

export function addRecordCommands(program: Command, groupName: string, kind: RecordKind): void {
	const group = program.command(groupName).description(`list or remove ${groupName}`);
	group
		.command('list')
		.description(`list the newest ${groupName}`)
		.option('--limit <count>', 'rows to list', createIntegerParser(MAX_LISTED_RECORD_COUNT), 20)
		.action(({ limit }: { readonly limit: number }) =>
			runWithContext(({ store }) => printRecords(store, kind, limit)),
		);
	group
		.command('remove')
		.argument('<id>', 'the id that the list command shows', parseIdArgument)
		.description(`remove a ${kind} for every member`)
		.action(async (id: string) => {
			await runWithContext((context) => removeRecord(context, { kind, id }));
			console.log(`Removed ${kind} ${id}`);
		});
}
