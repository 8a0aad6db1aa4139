import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AudienceSection } from '@/components/sharing/audience-section';
import { formatGrantNames } from '@/components/sharing/sharing-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { buildEntryInput } from '@/domain/entry-editor/build-entry-input';
import type { ShareableEntry } from '@/domain/sharing/create-shared-entry';
import type { Topic } from '@/domain/topic';
import type { DraftAudienceState } from '@/hooks/entry-editor/use-draft-audience';
import type { EditorForm } from '@/hooks/entry-editor/use-entry-form';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';

import { MAX_KEY_FONT_SCALE } from './key-row';

interface AudienceProps {
	readonly audience: DraftAudienceState;
}

interface DraftAudienceProps extends AudienceProps {
	readonly form: EditorForm;
	readonly topic: Topic;
}

/** Connects "Who can see it" to the form's draft. All entries of a note have the same audience. */
export function DraftAudience({ form, topic, audience }: DraftAudienceProps): ReactNode {
	const { entryForms, savedEntry } = form;
	const [entry, ...followingEntries] = entryForms.map((entryForm): ShareableEntry => ({
		...buildEntryInput(entryForm, audience.baseAudience),
		origin: 'own',
		revision: (savedEntry?.revision ?? 0) + 1,
	}));
	if (!entry) return null;

	return (
		<AudienceSection
			topic={topic}
			entry={entry}
			followingEntries={followingEntries}
			savedEntry={savedEntry}
			onChange={audience.changeAudience}
		/>
	);
}

/** Names the partners who get a new entry. It is beside Save, since "Who can see it" may be out of view. */
export function PartnerNotice({ audience }: AudienceProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	const names = formatGrantNames(formatter, audience.partnerGrants);
	const text = t`Goes to ${names}`;
	useAnnouncement(text);
	return (
		<View className="-my-1 flex-row items-center">
			<View className="flex-1">
				<Notice icon={Send} maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
					{text}
				</Notice>
			</View>
			<Button
				isCompact
				variant="ghost"
				icon={Lock}
				label={t`Don’t send`}
				maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
				onPress={() => audience.changeAudience({ visibility: 'private', grants: [] })}
				className="px-2"
			/>
		</View>
	);
}
