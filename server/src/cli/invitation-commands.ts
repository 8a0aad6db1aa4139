import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Command } from 'commander';
import QRCode from 'qrcode';

import { encodeInvitation } from '@tare/protocol/community/invitation';

import { UsageError } from '../errors';
import { createIntegerParser } from './arguments';
import { printInvitation, QR_CODE_OPTIONS } from './print-invitation';
import { formatTime, printTable } from './print-table';
import { runWithContext } from './run-with-context';
import type { ServiceContext } from '../services/context';
import {
	createInvitation,
	getInvitationStatus,
	revokeInvitation,
} from '../services/invitation-service';

const MAX_LIFETIME_DAYS = 365;
const MAX_USE_COUNT = 10_000;

interface CreateOptions {
	readonly days: number;
	readonly uses: number;
	readonly png?: string;
}

async function writeQrCode(link: string, fileName: string): Promise<void> {
	// npm runs scripts in server/; INIT_CWD is the directory in which the organiser ran npm.
	const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
	const image = await QRCode.toBuffer(link, { ...QR_CODE_OPTIONS, scale: 8 });
	await writeFile(filePath, image).catch((error: unknown) => {
		throw new UsageError(`Cannot write the --png file: ${String(error)}`);
	});
	console.log(`Saved the QR code to ${filePath}`);
}

async function issueInvitation(
	context: ServiceContext,
	{ days, uses, png }: CreateOptions,
): Promise<void> {
	const invitation = await createInvitation(context, { lifetimeDays: days, maxUseCount: uses });
	const link = encodeInvitation(invitation);
	await printInvitation(link);
	console.log(
		`Invitation ${invitation.id} admits ${uses} until ${formatTime(invitation.expiresAt)}`,
	);
	if (png !== undefined) await writeQrCode(link, png);
}

async function printInvitations({ store, getCurrentTime }: ServiceContext): Promise<void> {
	const invitations = await store.listInvitations();
	const rows = invitations.map((invitation) => [
		invitation.id,
		getInvitationStatus(invitation, getCurrentTime()),
		`${invitation.useCount}/${invitation.maxUseCount}`,
		formatTime(invitation.expiresAt),
	]);
	printTable(['ID', 'STATUS', 'USES', 'EXPIRES'], rows);
}

export function addInvitationCommands(program: Command): void {
	const group = program.command('invitations').description('create, list or revoke invitations');
	group
		.command('create')
		.description('print a new invitation as a link and a QR code')
		.option(
			'--days <count>',
			'days until it expires',
			createIntegerParser(MAX_LIFETIME_DAYS),
			7,
		)
		.option('--uses <count>', 'people it admits', createIntegerParser(MAX_USE_COUNT), 1)
		.option('--png <file>', 'also save the QR code as an image')
		.action((options: CreateOptions) =>
			runWithContext((context) => issueInvitation(context, options)),
		);
	group
		.command('list')
		.description('list all invitations')
		.action(() => runWithContext(printInvitations));
	group
		.command('revoke <id>')
		.description('stop an invitation from admitting anyone else')
		.action(async (id: string) => {
			await runWithContext((context) => revokeInvitation(context, id));
			console.log(`Revoked invitation ${id}`);
		});
}
