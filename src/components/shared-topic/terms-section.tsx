import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeField } from '@/components/community/topics/describe-fields';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import type { LinkTerms } from '@/domain/shared-topic/partner-link';
import { toggleItem } from '@/domain/toggle-item';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface TermsSectionProps {
	readonly topic: TopicSnapshot;
	readonly name: string;
	readonly terms: LinkTerms;
	readonly onChange: (changes: Partial<LinkTerms>) => void;
	/** Further rows, about existing entries. */
	readonly children?: ReactNode;
}

/** The preview of what each of the user's entries will give a partner. */
export function TermsSection({
	topic,
	name,
	terms,
	onChange,
	children,
}: TermsSectionProps): ReactNode {
	const { t } = useLingui();
	const { fieldIds } = terms;
	const fields = topic.fields.filter(({ id, isHidden }) => !isHidden || fieldIds.includes(id));
	return (
		<Section
			title={t`What you send`}
			footnote={t`New entries will start as Public for ${name}, with their time and these parts. Only me is always one tap away.`}
		>
			<ListGroup>
				{fields.length > 0 && (
					<View
						role="group"
						aria-label={t`Fields`}
						className="flex-row flex-wrap gap-x-2 py-3"
					>
						{fields.map((field) => (
							<Pill
								key={field.id}
								role="checkbox"
								icon={fieldIds.includes(field.id) ? Check : Lock}
								label={describeField(field)}
								isSelected={fieldIds.includes(field.id)}
								onPress={() =>
									onChange({ fieldIds: toggleItem(fieldIds, field.id) })
								}
							/>
						))}
					</View>
				)}
				<SwitchRow
					title={t`Notes`}
					description={t`Whole, with any values in them`}
					isOn={terms.includesNote}
					onChange={(includesNote) => onChange({ includesNote })}
				/>
				<SwitchRow
					title={t`Photos`}
					isOn={terms.includesPhoto}
					onChange={(includesPhoto) => onChange({ includesPhoto })}
				/>
				{children}
			</ListGroup>
		</Section>
	);
}
