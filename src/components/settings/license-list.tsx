import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { GroupedList } from '@/components/community/grouped-list';
import { PageTitle } from '@/components/layout/page-title';
import { formatList } from '@/components/ui/common-text';
import { SeparatedList } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Formatter } from '@/domain/format/formatter';
import { useFormatter } from '@/hooks/use-formatter';

// Written by `npm run licenses`, which runs after every install.
import packageLicenses from './licenses.generated.json';
import type { PackageLicense } from './package-license';

function formatSummary(formatter: Formatter, { version, license }: PackageLicense): string {
	return `${version} · ${formatList(formatter, license.split(/ AND /))}`;
}

export function LicenseList(): ReactNode {
	const { t } = useLingui();
	const formatter = useFormatter();
	// Separate states, so that the sheet keeps its text while it closes.
	const [selectedLicense, setSelectedLicense] = useState<PackageLicense>();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function openLicense(packageLicense: PackageLicense): void {
		setSelectedLicense(packageLicense);
		setIsSheetOpen(true);
	}

	return (
		<>
			<GroupedList<PackageLicense>
				rows={packageLicenses}
				renderRow={(packageLicense) => (
					<ListRow
						title={packageLicense.name}
						description={formatSummary(formatter, packageLicense)}
						onPress={() => openLicense(packageLicense)}
					/>
				)}
			>
				<PageTitle
					title={t`Licences`}
					subtitle={t`Tare is built on these open-source libraries and fonts.`}
				/>
			</GroupedList>
			{selectedLicense && (
				<Sheet
					title={selectedLicense.name}
					description={formatSummary(formatter, selectedLicense)}
					isOpen={isSheetOpen}
					onClose={() => setIsSheetOpen(false)}
				>
					<SeparatedList>
						{selectedLicense.documents.map((paragraphs, index) => (
							<Text key={index} variant="small" className="py-4">
								{paragraphs.join('\n\n')}
							</Text>
						))}
					</SeparatedList>
				</Sheet>
			)}
		</>
	);
}
