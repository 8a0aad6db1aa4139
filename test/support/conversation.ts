import { renderApp } from './render-app';

export function renderConversation(device, { person }) {
	return renderApp(device, `/conversation?publicKey=${person.publicKey}`);
}

export function listMessages(device) {
	return [...device.state.messages.values()];
}
