import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { HelperEditor } from '@/components/helpers/helper-editor';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { findDefaultHelperColumn, findHelperColumn } from '@/domain/helpers/helper-columns';
import { convertHelperToDraft, createHelperDraft } from '@/domain/helpers/helper-draft';
import { useFormatter } from '@/hooks/use-formatter';
import { useJournal } from '@/hooks/use-journal';

export default function HelperScreen(): ReactNode {
	const { t } = useLingui();
	const { topicId, helperId, kind } = useLocalSearchParams<{
		topicId: string;
		helperId?: string;
		kind?: string;
	}>();
	const { locale } = useFormatter();
	const topic = useJournal((state) => state.topics.get(topicId));
	// The helper as it was on opening, so that the editor stays while it closes after a deletion.
	const [helper] = useState(useJournal((state) => state.helpers.get(helperId ?? '')));
	if (!topic) return <NotFoundScreen title={t`Topic not found`} />;

	const newKind = kind === 'alert' ? kind : 'stat';
	const column = helper
		? findHelperColumn(topic, helper)
		: findDefaultHelperColumn(topic, newKind);
	if (!column || (helperId && !helper) || helper?.kind === 'target') {
		return <NotFoundScreen title={t`Helper not found`} />;
	}

	const initialDraft = helper
		? convertHelperToDraft(helper, column, locale)
		: createHelperDraft(newKind, column);
	return <HelperEditor topic={topic} initialDraft={initialDraft} savedHelper={helper} />;
}
