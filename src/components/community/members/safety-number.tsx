import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { computeSafetyNumber } from '@tare/protocol/community/safety-number';

interface SafetyNumberProps {
	readonly ownKey: string;
	readonly memberKey: string;
}

export function SafetyNumber({ ownKey, memberKey }: SafetyNumberProps): ReactNode {
	const { t } = useLingui();
	return (
		<Section
			title={t`Safety number`}
			footnote={t`If their phone shows the same number, only the two of you can read your messages.`}
		>
			<Card className="flex-row flex-wrap gap-y-2 px-2 py-4">
				{computeSafetyNumber(ownKey, memberKey).map((digits, groupIndex) => (
					<Text
						key={groupIndex}
						variant="label"
						maxFontSizeMultiplier={1.3}
						className="w-1/4 text-center tabular-nums"
					>
						{digits}
					</Text>
				))}
			</Card>
		</Section>
	);
}
