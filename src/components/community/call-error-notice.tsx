import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useFormatter } from '@/hooks/use-formatter';

import { describeCallError } from './describe-call-error';

interface CallErrorNoticeProps {
	readonly error: Error | null;
}

export function CallErrorNotice({ error }: CallErrorNoticeProps): ReactNode {
	const formatter = useFormatter();
	if (!error) return null;
	return (
		<Notice icon={CircleAlert} isError>
			{describeCallError(formatter, error)}
		</Notice>
	);
}
