import type { ReactNode } from 'react';

interface PanelSectionProps {
	readonly title: string;
	readonly children: ReactNode;
}

interface RowProps<Value> {
	readonly label: string;
	readonly value: Value;
	readonly onChange: (value: Value) => void;
}

interface SelectRowProps<Value> extends RowProps<Value> {
	readonly options: readonly (readonly [value: NoInfer<Value>, label: string])[];
}

export function PanelSection({ title, children }: PanelSectionProps): ReactNode {
	return (
		<section aria-label={title}>
			<h2>{title}</h2>
			<div className="panel-card">{children}</div>
		</section>
	);
}

export function SelectRow<Value extends string | number>({
	label,
	value,
	options,
	onChange,
}: SelectRowProps<Value>): ReactNode {
	function selectOption(index: number): void {
		const option = options[index];
		if (option) onChange(option[0]);
	}

	return (
		<label>
			{label}
			<select value={value} onChange={(event) => selectOption(event.target.selectedIndex)}>
				{options.map(([optionValue, optionLabel]) => (
					<option key={optionValue} value={optionValue}>
						{optionLabel}
					</option>
				))}
			</select>
		</label>
	);
}

export function CheckboxRow({ label, value, onChange }: RowProps<boolean>): ReactNode {
	return (
		<label>
			{label}
			<input
				type="checkbox"
				checked={value}
				onChange={(event) => onChange(event.target.checked)}
			/>
		</label>
	);
}

export function TextRow({ label, value, onChange }: RowProps<string>): ReactNode {
	return (
		<label>
			{label}
			<input
				type="text"
				placeholder="None"
				value={value}
				onChange={(event) => onChange(event.target.value)}
			/>
		</label>
	);
}
