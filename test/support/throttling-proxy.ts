import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const TICK_MS = 5;

/** One direction of a link, whose rate the connections with waiting bytes share equally. */
function createChannel() {
	const backlogByTarget = new Map();
	const channel = {
		forwardedByteLength: 0,
		addConnection(source, target) {
			source.on('data', (chunk) => {
				backlogByTarget.set(
					target,
					Buffer.concat([backlogByTarget.get(target) ?? Buffer.alloc(0), chunk]),
				);
			});
			source.on('close', () => target.destroy()).on('error', () => target.destroy());
			target.on('close', () => backlogByTarget.delete(target));
		},
		forwardBytes(maxByteLength) {
			const share = Math.floor(maxByteLength / backlogByTarget.size);
			for (const [target, backlog] of backlogByTarget) {
				const chunk = backlog.subarray(0, share);
				target.write(chunk);
				channel.forwardedByteLength += chunk.length;
				if (chunk.length === backlog.length) backlogByTarget.delete(target);
				else backlogByTarget.set(target, backlog.subarray(share));
			}
		},
	};
	return channel;
}

/** Starts a TCP proxy on loopback. Set its `targetPort`, and `bytesPerSecond` for each direction. */
export async function startThrottlingProxy() {
	const sockets = [];
	const proxy = {
		targetPort: undefined,
		bytesPerSecond: Infinity,
		upload: createChannel(),
		download: createChannel(),
		dropConnections: () => sockets.splice(0).forEach((socket) => socket.destroy()),
	};
	const server = createServer({ noDelay: true }, (client) => {
		const service = connect({ host: '127.0.0.1', port: proxy.targetPort, noDelay: true });
		sockets.push(client, service);
		proxy.upload.addConnection(client, service);
		proxy.download.addConnection(service, client);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');

	// The budget follows the elapsed time, so late timers on a loaded machine do not lower the rate.
	let previousTime = performance.now();
	const timer = setInterval(() => {
		const currentTime = performance.now();
		const byteLength = (proxy.bytesPerSecond * (currentTime - previousTime)) / 1000;
		previousTime = currentTime;
		for (const channel of [proxy.upload, proxy.download]) channel.forwardBytes(byteLength);
	}, TICK_MS);

	return Object.assign(proxy, {
		origin: `http://127.0.0.1:${server.address().port}`,
		close() {
			clearInterval(timer);
			proxy.dropConnections();
			server.close();
		},
	});
}
