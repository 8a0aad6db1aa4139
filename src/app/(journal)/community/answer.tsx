import type { ReactNode } from 'react';

import { AnswerFlow } from '@/components/community/requests/answer-flow';
import { RequestRoute } from '@/components/community/requests/request-route';

export default function AnswerScreen(): ReactNode {
	return <RequestRoute>{(details) => <AnswerFlow details={details} />}</RequestRoute>;
}
