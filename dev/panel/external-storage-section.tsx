import { type ReactNode, useState } from 'react';

import { CheckboxRow, PanelSection } from './controls';
import type { SectionProps } from './panel-props';
import { downloadFile } from '../stand-ins/browser-files';
import { EXTERNAL_DIRECTORY_URI } from '../stand-ins/external-storage';

export function ExternalStorageSection({ phone, answers, setAnswers }: SectionProps): ReactNode {
	const { fileSystem } = phone.adapters;
	const [fileNames, setFileNames] = useState<string[]>();

	function listFiles(): void {
		void fileSystem.listNames(EXTERNAL_DIRECTORY_URI).then(setFileNames);
	}

	function downloadCopy(fileName: string): void {
		void downloadFile(fileSystem, `${EXTERNAL_DIRECTORY_URI}/${fileName}`);
	}

	return (
		<PanelSection title="Automatic backup’s directory">
			<CheckboxRow
				label="Unavailable"
				value={answers.isExternalStorageMissing}
				onChange={(isExternalStorageMissing) => setAnswers({ isExternalStorageMissing })}
			/>
			<div className="panel-actions">
				<button onClick={listFiles}>List files</button>
				{fileNames?.map((fileName) => (
					<button key={fileName} onClick={() => downloadCopy(fileName)}>
						{fileName}
					</button>
				))}
			</div>
			{fileNames?.length === 0 && <p>No files.</p>}
		</PanelSection>
	);
}
