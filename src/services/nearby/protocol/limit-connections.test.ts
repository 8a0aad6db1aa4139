import { createFakeNearbyNetwork } from '@test/fakes/fake-nearby-network';
import { completePairing } from '@test/nearby/endpoints';
import { connectStreams, readUntilClosed } from '@test/nearby/stream-pairs';

import { limitConnections } from './limit-connections';

async function openSixteenStreams(clientTransport, serverTransport) {
	const onConnection = jest.fn();
	const { port } = await serverTransport.startServer({ onConnection, onError: jest.fn() });
	const openStream = () => clientTransport.openStream({ host: serverTransport.host, port });
	const streams = await Promise.all(Array.from({ length: 16 }, openStream));
	return { onConnection, openStream, streams };
}

function createTransports() {
	const network = createFakeNearbyNetwork();
	return {
		limited: limitConnections(network.createTransport()),
		unlimited: network.createTransport(),
	};
}

test('closes the seventeenth incoming stream', async () => {
	const { limited, unlimited } = createTransports();
	const { onConnection, openStream } = await openSixteenStreams(unlimited, limited);

	await readUntilClosed(await openStream());

	expect(onConnection).toHaveBeenCalledTimes(16);
});

test('rejects the seventeenth outgoing stream as busy', async () => {
	const { limited, unlimited } = createTransports();
	const { openStream } = await openSixteenStreams(limited, unlimited);

	await expect(openStream()).rejects.toMatchObject({ code: 'busy' });
});

test('admits a stream again after the remote side closes one', async () => {
	const { limited, unlimited } = createTransports();
	const { onConnection, openStream, streams } = await openSixteenStreams(unlimited, limited);

	streams[0].close();
	await readUntilClosed(onConnection.mock.calls[0][0]);
	await openStream();

	expect(onConnection).toHaveBeenCalledTimes(17);
});

test('carries a pairing through admitted streams', async () => {
	const { limited } = createTransports();

	const { initiatorResult } = await completePairing(await connectStreams(limited));

	expect(initiatorResult.displayName).toBe('Coach');
});
