import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { SeparatedList } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import type { ShareableEntry } from '@/domain/sharing/create-shared-entry';
import type { Grant } from '@/domain/sharing/grant';
import { findLastGrant, type GrantOptions } from '@/domain/sharing/recipient';
import { useFormatter } from '@/hooks/use-formatter';

import { formatGrantNames } from './sharing-text';

interface GrantSwitchesProps {
	readonly entry: ShareableEntry;
	/** The previewed grants. */
	readonly grants: readonly Grant[];
	readonly onChange: (choice: Partial<GrantOptions>) => void;
}

/** The note's and the photo's switch. Each says who differs, or who would lose that part. */
export function GrantSwitches({ entry, grants, onChange }: GrantSwitchesProps): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	function describePart(part: keyof GrantOptions): string | undefined {
		const includingGrants = grants.filter((grant) => grant[part]);
		if (includingGrants.length === grants.length) return undefined;
		if (includingGrants.length > 0) {
			const names = formatGrantNames(formatter, includingGrants);
			return t`Only for ${names}.`;
		}

		const narrowedGrants = grants.filter(({ destination }) => {
			const lastGrant = findLastGrant(entry, destination);
			return lastGrant?.[part] && lastGrant.sentAt !== undefined;
		});
		if (narrowedGrants.length === 0) return undefined;
		const names = formatGrantNames(formatter, narrowedGrants);
		return t({
			message: `Sending removes it for ${names}.`,
			comment: '“It” is the note or the photo',
		});
	}

	function renderSwitch(part: keyof GrantOptions, title: string): ReactNode {
		return (
			<SwitchRow
				title={title}
				description={describePart(part)}
				isOn={grants.some((grant) => grant[part])}
				onChange={(isOn) => onChange({ [part]: isOn })}
			/>
		);
	}

	if ((entry.rawText ?? entry.photoFileName) === undefined) return null;
	return (
		<SeparatedList>
			{entry.rawText !== undefined && renderSwitch('includesNote', t`Include the note`)}
			{entry.photoFileName !== undefined &&
				renderSwitch('includesPhoto', t`Include the photo`)}
		</SeparatedList>
	);
}
