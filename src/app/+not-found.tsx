import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';

export default function UnknownLinkScreen(): ReactNode {
	const { t } = useLingui();
	return (
		<NotFoundScreen
			title={t`Nothing at this link`}
			description={t`Check that you have the whole link, then open it again.`}
		/>
	);
}
