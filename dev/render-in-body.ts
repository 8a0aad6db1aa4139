import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders `node` in a React root of its own, outside the app's. */
export function renderInBody(containerId: string, node: ReactNode): void {
	const container = Object.assign(document.createElement('div'), { id: containerId });
	document.body.append(container);
	createRoot(container).render(node);
}
