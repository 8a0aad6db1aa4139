import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { HelperInput } from '@/domain/helper';
import { findHelperColumn } from '@/domain/helpers/helper-columns';
import type { Topic } from '@/domain/topic';
import { useHelperResult } from '@/hooks/helpers/use-helper-result';

import { AlertOutput } from './alert-output';
import { OutputHeader } from './output-header';
import { StatOutput } from './stat-output';
import { TrendOutput } from './trend-output';

interface HelperOutputProps {
	readonly topic: Topic;
	readonly helper: HelperInput;
	readonly lastFiredAt?: number;
	readonly isHalfWidth?: boolean;
}

/** The current result of a saved helper, or of the editor's draft. */
export function HelperOutput({
	topic,
	helper,
	lastFiredAt,
	isHalfWidth = false,
}: HelperOutputProps): ReactNode {
	const { t } = useLingui();
	const result = useHelperResult(topic, helper);
	if (!result) {
		const column = findHelperColumn(topic, helper);
		return (
			column && (
				<OutputHeader
					column={column}
					entryName={helper.entryName}
					caption={t`Calculating…`}
				/>
			)
		);
	}
	switch (result.helper.kind) {
		case 'stat':
			return <StatOutput {...result} helper={result.helper} isHalfWidth={isHalfWidth} />;
		case 'trend':
			return <TrendOutput {...result} helper={result.helper} color={topic.color} />;
		case 'alert':
			return <AlertOutput {...result} helper={result.helper} lastFiredAt={lastFiredAt} />;
	}
}
