import licenses from '@/components/settings/licenses.json';

import { listLicenses } from './list-licenses';

test('About lists the installed dependencies; `npm run licenses` updates it', () => {
	expect(licenses).toEqual(listLicenses());
});
