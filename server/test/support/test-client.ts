import { randomBytes, randomUUID } from 'node:crypto';

import { changeSchema } from '@tare/protocol/community/change';
import { encryptEnvelope } from '@tare/protocol/community/encryption';
import { acknowledgementSchema } from '@tare/protocol/community/events';
import { deriveRecordId } from '@tare/protocol/community/records';
import { changePageSchema, postPageSchema, sessionSchema } from '@tare/protocol/community/routes';
import { signChallenge, signRecord } from '@tare/protocol/community/signatures';
import { waitUntil } from '@test/support/wait-until';

import { buildJpeg, buildPost } from './builders';
import { registerCleanup } from './cleanup';
import { connectSocket } from './connect-socket';
import { sendRequest } from './http-client';
import { createNativeSigner } from '../../../dev/community/native-signer';

function throwRefusal(refusal) {
	throw Object.assign(new Error(`Refused: ${refusal.code}`), refusal);
}

/** One phone's view of the API. A refused call rejects with an error that has the refusal's fields. */
export class TestClient {
	/** The live events received so far, as `{ name, change }`. */
	events = [];
	/** Undefined announces none, as version 1.0 does. */
	apiVersion = undefined;

	constructor(url, origin) {
		this.url = url;
		this.signer = createNativeSigner(origin);
		this.publicKey = this.signer.keyPair.publicKey;
	}

	async callRoute(method, path, body, headers) {
		const response = await sendRequest(method, this.url + path, {
			token: this.token,
			body,
			headers,
		});
		return response.status < 400
			? response.body
			: throwRefusal({ ...response.body, status: response.status });
	}

	async signNewChallenge(signer = this.signer) {
		const { challenge } = await this.callRoute('POST', '/challenges');
		return signChallenge(challenge, signer);
	}

	async joinCommunity(invitationToken, displayName = 'Member') {
		const body = { ...(await this.signNewChallenge()), invitationToken, displayName };
		this.token = sessionSchema.parse(await this.callRoute('POST', '/members', body)).token;
	}

	async renewSession() {
		const session = await this.callRoute('POST', '/sessions', await this.signNewChallenge());
		this.token = sessionSchema.parse(session).token;
	}

	async openSocket() {
		const socket = await connectSocket(this.url, this.token, undefined, this.apiVersion);
		socket.onAny((name, change) => this.events.push({ name, change }));
		registerCleanup(() => socket.close());
		this.socket = socket;
	}

	async emitEvent(name, input) {
		const result = acknowledgementSchema.parse(await this.socket.emitWithAck(name, input));
		if (!result.isAccepted) throwRefusal(result.refusal);
	}

	/** Returns the change of the first event called `name`. */
	async waitForEvent(name) {
		const findEvent = () => this.events.find((event) => event.name === name);
		await waitUntil(() => findEvent() !== undefined);
		return changeSchema.parse(findEvent().change);
	}

	/** Returns the record id. */
	async publishRecord(kind, payload) {
		const record = signRecord(kind, payload, this.signer);
		if (kind === 'post' || kind === 'topic') await this.callRoute('POST', `/${kind}s`, record);
		else await this.emitEvent(`${kind}:new`, record);
		return deriveRecordId(kind, this.publicKey, payload.id);
	}

	async uploadPhoto(entryId, content = buildJpeg()) {
		const { mediaId } = await this.callRoute('POST', `/media?entryId=${entryId}`, content);
		return mediaId;
	}

	async publishPhotoPost(topicId) {
		const id = randomUUID();
		const post = buildPost(topicId, { id, mediaId: await this.uploadPhoto(id) });
		return { post, postId: await this.publishRecord('post', post) };
	}

	buildEnvelope(recipient, overrides) {
		const content = {
			kind: 'message',
			id: randomUUID(),
			recipientKey: recipient.publicKey,
			plaintext: Buffer.from('Meet at the roastery'),
			...overrides,
		};
		return encryptEnvelope(content, this.signer, randomBytes);
	}

	async sendEnvelope(recipient, overrides) {
		const envelope = this.buildEnvelope(recipient, overrides);
		await this.emitEvent(
			envelope.kind === 'answer' ? 'request:answer' : 'message:send',
			envelope,
		);
		return envelope;
	}

	async fetchChangePage() {
		const { cursor, apiVersion } = this;
		const query = new URLSearchParams({
			...(cursor && { cursor }),
			...(apiVersion && { apiVersion }),
		});
		const page = changePageSchema.parse(await this.callRoute('GET', `/changes?${query}`));
		this.cursor = page.cursor;
		return page;
	}

	/** Returns every change since the previous call. */
	async fetchChanges() {
		const { changes, hasMore } = await this.fetchChangePage();
		return hasMore ? [...changes, ...(await this.fetchChanges())] : changes;
	}

	async fetchPosts(query = {}) {
		return postPageSchema.parse(
			await this.callRoute('GET', `/posts?${new URLSearchParams(query)}`),
		);
	}
}

export function parsePayloads(records) {
	return records.map(({ payload }) => JSON.parse(payload));
}
