import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import type { Entry } from '@/domain/entry';
import type { Formatter } from '@/domain/format/formatter';
import { findInheritedGrant } from '@/domain/shared-topic/earlier-entries';
import type { PartnerLink } from '@/domain/shared-topic/partner-link';
import type { Person } from '@/domain/sharing/destination';
import type { LinkForm } from '@/hooks/shared-topic/use-link-form';
import { useFormatter } from '@/hooks/use-formatter';

/** Matches no link. */
const NO_LINK_ID = '';

/** Says what happens if the phone of `link` replaces that of `formerLink`. */
export function describeReplacement(
	formatter: Formatter,
	entries: readonly Entry[],
	formerLink: PartnerLink,
	{ person, terms }: Pick<PartnerLink, 'person' | 'terms'>,
): string {
	const effectText = 'The old phone gets nothing more, and no entry is counted twice.';
	const entryCount = entries.filter((entry) =>
		findInheritedGrant(entry, formerLink, person),
	).length;
	if (entryCount === 0 || terms.direction === 'receive') return effectText;
	const countText = formatter.formatCount(entryCount, 'entry', 'entries');
	return `${effectText} The new one gets the ${countText} that you shared with the old.`;
}

interface NewPhoneSectionProps {
	readonly form: LinkForm;
	readonly person: Person;
}

/** Asks whether `person` replaces one of the topic's partners. Renders nothing if it has none. */
export function NewPhoneSection({ form, person }: NewPhoneSectionProps): ReactNode {
	const formatter = useFormatter();
	const { choices, updateChoices, entries, replaceableLinks, needsPhoneAnswer } = form;
	if (replaceableLinks.length === 0) return null;

	const formerLink = replaceableLinks.find(({ id }) => id === choices.formerLinkId);
	const footnote =
		formerLink &&
		describeReplacement(formatter, entries, formerLink, { person, terms: choices.terms });
	return (
		<Section
			title="Who is this?"
			footnote={
				needsPhoneAnswer ? 'Choose one, so that no entry is counted twice.' : footnote
			}
		>
			<View role="radiogroup" aria-label="Who is this?">
				<ListGroup>
					<ChoiceRow
						role="radio"
						icon={UserRoundPlus}
						title="Someone new"
						isSelected={!formerLink && !needsPhoneAnswer}
						onPress={() => updateChoices({ formerLinkId: NO_LINK_ID })}
					/>
					{replaceableLinks.map(({ id, name }) => (
						<ChoiceRow
							key={id}
							role="radio"
							icon={Smartphone}
							title={`${name}, on a new phone`}
							isSelected={id === formerLink?.id}
							onPress={() => updateChoices({ formerLinkId: id })}
						/>
					))}
				</ListGroup>
			</View>
		</Section>
	);
}
