import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { describeField } from '@/components/community/topics/describe-fields';
import { Section } from '@/components/layout/section';
import { ListGroup } from '@/components/ui/list-group';
import { SelectRow } from '@/components/ui/select-row';
import { isConvertible } from '@/domain/community/field-mapping';
import { assignField, completeFieldMapping } from '@/domain/shared-topic/partner-fields';
import { type FieldMapping, UNPAIRED_FIELD_ID } from '@/domain/shared-topic/partner-link';
import type { FieldDef } from '@tare/protocol/field';
import type { TopicSnapshot } from '@tare/protocol/topic-snapshot';

interface FieldMappingSectionProps {
	readonly topic: TopicSnapshot;
	readonly partnerFields: readonly FieldDef[];
	readonly mapping: FieldMapping;
	readonly onChange: (mapping: FieldMapping) => void;
}

/** Shows which of the user's fields each of a partner's counts as, and lets the user change it. */
export function FieldMappingSection({
	topic,
	partnerFields,
	mapping,
	onChange,
}: FieldMappingSectionProps): ReactNode {
	const { t } = useLingui();
	if (partnerFields.length === 0) return null;
	const completeMapping = completeFieldMapping(topic, partnerFields, mapping);

	function renderField(partnerField: FieldDef): ReactNode {
		const options = topic.fields
			.filter((field) => isConvertible(field, partnerField))
			.map((field) => ({ value: field.id, title: describeField(field) }));
		const selectedOption = options.find(
			({ value }) => value === completeMapping[partnerField.id],
		);
		return (
			<SelectRow
				key={partnerField.id}
				title={describeField(partnerField)}
				sheetDescription={t`Which of your fields does it count as?`}
				options={[...options, { value: UNPAIRED_FIELD_ID, title: t`Not counted` }]}
				selectedValue={selectedOption?.value ?? UNPAIRED_FIELD_ID}
				onSelect={(fieldId) =>
					onChange(assignField(completeMapping, partnerFields, partnerField.id, fieldId))
				}
			/>
		);
	}

	return (
		<Section
			title={t`Their fields count as`}
			footnote={t`Their values are converted to your units.`}
		>
			<ListGroup>{partnerFields.map(renderField)}</ListGroup>
		</Section>
	);
}
