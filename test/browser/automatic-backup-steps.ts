import type { Phone } from './phone';

/** Completes the set-up from its code step, and waits for the first copy. */
export async function confirmRecoveryCode({ page }: Phone): Promise<void> {
	await page.getByRole('checkbox', { name: 'I’ve kept this code' }).click();
	await page.getByRole('button', { name: 'Turn on' }).click();
	await page.getByText('Backup is on').waitFor();
}

/** Resolves to the newest automatic copy, as a file that a picker can receive. */
export async function readNewestCopy(phone: Phone) {
	const { name, bytes } = await phone.evaluateInApp(async ({ adapters }) => {
		const { reference } = await adapters.externalStorage.pickDirectory();
		const fileName = (await adapters.externalStorage.listNames(reference)).at(-1);
		const content = await adapters.fileSystem.readBytes(`${reference}/${fileName}`);
		return { name: fileName, bytes: content };
	});
	return { name, mimeType: 'application/zip', buffer: Buffer.from(bytes) };
}
