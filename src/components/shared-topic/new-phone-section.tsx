import { useLingui } from '@lingui/react/macro';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { ChoiceRow } from '@/components/ui/list-row';
import type { Person } from '@/domain/sharing/destination';
import type { LinkForm } from '@/hooks/shared-topic/use-link-form';
import { useFormatter } from '@/hooks/use-formatter';

import { describeReplacement } from './link-text';

/** Matches no link. */
const NO_LINK_ID = '';

interface NewPhoneSectionProps {
	readonly form: LinkForm;
	readonly person: Person;
}

/** Asks whether `person` replaces one of the topic's partners. Renders nothing if it has none. */
export function NewPhoneSection({ form, person }: NewPhoneSectionProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const { choices, updateChoices, entries, replaceableLinks, needsPhoneAnswer } = form;
	if (replaceableLinks.length === 0) return null;

	const formerLink = replaceableLinks.find(({ id }) => id === choices.formerLinkId);
	const footnote =
		formerLink &&
		describeReplacement(formatter, entries, formerLink, { person, terms: choices.terms });
	return (
		<Section
			title={t`Who is this?`}
			footnote={
				needsPhoneAnswer ? t`Choose one, so that no entry is counted twice.` : footnote
			}
		>
			<View role="radiogroup" aria-label={t`Who is this?`}>
				<ListGroup>
					<ChoiceRow
						role="radio"
						icon={UserRoundPlus}
						title={t`Someone new`}
						isSelected={!formerLink && !needsPhoneAnswer}
						onPress={() => updateChoices({ formerLinkId: NO_LINK_ID })}
					/>
					{replaceableLinks.map(({ id, name }) => (
						<ChoiceRow
							key={id}
							role="radio"
							icon={Smartphone}
							title={t`${name}, on a new phone`}
							isSelected={id === formerLink?.id}
							onPress={() => updateChoices({ formerLinkId: id })}
						/>
					))}
				</ListGroup>
			</View>
		</Section>
	);
}
