import { sanitizeFileStem } from './file-stem';

test.each([
	['../Blood/pressure', 'Blood pressure'],
	['体重 📈', '体重'],
	['...', 'Topic'],
	['NUL', 'NUL_'],
])('the topic name %p becomes the file name %p', (name, expectedStem) => {
	expect(sanitizeFileStem(name)).toBe(expectedStem);
});
