import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';

export default function UnknownLinkScreen(): ReactNode {
	return (
		<NotFoundScreen
			title="Nothing at this link"
			description="Check that you have the whole link, then open it again."
		/>
	);
}
