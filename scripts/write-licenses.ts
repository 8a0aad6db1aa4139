import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { listLicenses } from './list-licenses';

const OUTPUT_PATH = path.join(__dirname, '../src/components/settings/licenses.generated.json');

writeFileSync(OUTPUT_PATH, JSON.stringify(listLicenses()));
