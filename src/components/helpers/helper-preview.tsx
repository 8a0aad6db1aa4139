import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { WindowHelper } from '@/domain/helper';
import { getRetainedFiredAt } from '@/domain/helpers/alert';
import type { Topic } from '@/domain/topic';
import type { HelperForm } from '@/hooks/helpers/use-helper-form';
import { useSeriesSource } from '@/hooks/topics/use-series-source';

import { AlertChart } from './alert-chart';
import { HelperOutput } from './helper-output';
import { SAFETY_NOTICE } from './helper-text';

const FOOTNOTES: Partial<Record<WindowHelper['kind'], MessageDescriptor>> = {
	trend: msg`The arrow stays level while the change per day is under 1% of the average.`,
	alert: SAFETY_NOTICE,
};

interface HelperPreviewProps {
	readonly topic: Topic;
	readonly form: HelperForm;
	readonly savedHelper?: WindowHelper;
}

export function HelperPreview({ topic, form, savedHelper }: HelperPreviewProps): ReactNode {
	const { t } = useLingui();
	const { input, errorCodes } = form;
	const isValid = errorCodes.length === 0;
	const hasWindow = !errorCodes.includes('invalid-window');
	const footnote = FOOTNOTES[input.kind];
	const lastFiredAt = input.kind === 'alert' ? getRetainedFiredAt(input, savedHelper) : undefined;
	// The card keeps a chart's height, so that an invalid keystroke does not move the focused input.
	const hasChart =
		useSeriesSource(topic).entryList.entryCount > 0 &&
		(input.kind === 'alert' || (input.kind === 'trend' && input.enabled));
	return (
		<Section title={t`Preview`} footnote={footnote && t(footnote)}>
			<Card className={cn('justify-center gap-3 p-4', hasChart && 'min-h-58')}>
				<View className="min-h-16 justify-center">
					{isValid ? (
						<HelperOutput topic={topic} helper={input} lastFiredAt={lastFiredAt} />
					) : (
						<Text variant="small" tone="muted" className="text-center">
							{hasWindow
								? t`Enter a threshold to see the result.`
								: t`Enter a number of days to see the result.`}
						</Text>
					)}
				</View>
				{input.kind === 'alert' && hasWindow && (
					<AlertChart
						topic={topic}
						helper={input}
						threshold={isValid ? input.threshold : undefined}
					/>
				)}
			</Card>
		</Section>
	);
}
