import { Client } from 'pg';

import { generateToken } from '../../src/cryptography';
import { UsageError } from '../../src/errors';

export interface TemporaryDatabase {
	readonly name: string;
	readonly url: string;
	readonly drop: () => Promise<unknown>;
}

export async function runQuery(
	databaseUrl: string,
	text: string,
	values: unknown[] = [],
): Promise<unknown[]> {
	const client = new Client(databaseUrl);
	await client.connect();
	try {
		const { rows } = await client.query<object>(text, values);
		return rows;
	} finally {
		await client.end();
	}
}

function getServerUrl(): string {
	if (!process.env.DATABASE_URL) {
		throw new UsageError(
			'DATABASE_URL is not set: it must be the address of a PostgreSQL role that can create databases',
		);
	}
	return process.env.DATABASE_URL;
}

/** Runs `text` in the database that DATABASE_URL names, whose contents are never changed. */
export function runAdminQuery(text: string): Promise<unknown[]> {
	return runQuery(getServerUrl(), text);
}

export async function createTemporaryDatabase(
	templateName = 'template0',
): Promise<TemporaryDatabase> {
	const name = `tare_test_${generateToken(8)}`;
	const url = new URL(getServerUrl());
	url.pathname = name;
	await runAdminQuery(`create database ${name} template ${templateName}`).catch(
		(error: unknown) => {
			throw new UsageError(`Cannot create a database through DATABASE_URL: ${String(error)}`);
		},
	);
	return { name, url: url.href, drop: () => runAdminQuery(`drop database ${name}`) };
}
