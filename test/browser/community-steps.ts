import { expect, type Locator, type Page } from '@playwright/test';

import type { Phone } from './phone';

export function getVisibleText(page: Page, text: string | RegExp): Locator {
	return page.getByText(text).filter({ visible: true }).first();
}

/** A string must be the control's whole name. */
export async function pressControl(
	page: Page,
	name: string | RegExp,
	role: 'button' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
	await page.getByRole(role, { name, exact: true }).first().click();
}

/** Returns the path at which a phone opens `tare://join?…`. */
export function getInvitationPath(invitationLink: string): string {
	return invitationLink.replace('tare://', '/');
}

export function readPublicKey(phone: Phone): Promise<string> {
	return phone.evaluateInJournal((journal) => {
		const [publicKey = ''] = journal.store.getState().identities.keys();
		return publicKey;
	});
}

export async function joinCommunity(phone: Phone, invitationLink: string): Promise<void> {
	await phone.navigateTo(getInvitationPath(invitationLink));
	await pressControl(phone.page, 'Use this service');
	await expect(getVisibleText(phone.page, /^Connected/)).toBeVisible();
}

/** Starts on the community's screen, and accepts the suggested local topic. */
export async function joinTopic({ page }: Phone, topicName: string): Promise<void> {
	await pressControl(page, 'Topics', 'radio');
	await pressControl(page, new RegExp(`^${topicName}`));
	await pressControl(page, 'Join topic');
	await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Starts on the community's screen. */
export async function addTopic({ page }: Phone, topicName: string): Promise<void> {
	await pressControl(page, 'Topics', 'radio');
	await pressControl(page, 'Add a topic');
	await pressControl(page, new RegExp(`^${topicName}`), 'radio');
	await pressControl(page, 'Add to community');
	await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens a private entry, makes it Public and stops at the preview of its post. */
export async function previewPost(phone: Phone, entryId: string): Promise<void> {
	await phone.navigateTo(`/entry/${entryId}`);
	await pressControl(phone.page, 'Public', 'radio');
	await pressControl(phone.page, 'Share');
	await pressControl(phone.page, /Post in/, 'checkbox');
	await pressControl(phone.page, 'Preview');
}

/** Confirms the previewed post, and returns to the screen before the entry. */
export async function confirmPost({ page }: Phone): Promise<void> {
	await pressControl(page, 'Send');
	await expect(page.getByRole('dialog')).toHaveCount(0);
	await pressControl(page, 'Back');
}

export async function postEntry(phone: Phone, entryId: string): Promise<void> {
	await previewPost(phone, entryId);
	await confirmPost(phone);
}
