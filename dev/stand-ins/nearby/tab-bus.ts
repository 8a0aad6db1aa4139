/** Returns a function that sends a message to `onMessage` in every tab, this one included. */
export function joinTabBus<Message>(
	channelName: string,
	onMessage: (message: Message) => void,
): (message: Message) => void {
	const channel = new BroadcastChannel(channelName);
	channel.onmessage = (event: MessageEvent<Message>) => onMessage(event.data);
	return (message) => {
		channel.postMessage(message);
		// A BroadcastChannel does not deliver to its sender.
		queueMicrotask(() => onMessage(message));
	};
}
