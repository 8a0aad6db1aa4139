/** Set `result` to 'confirmed', 'rejected' or 'no-screen-lock'. */
export function createFakeConfirm() {
	const confirm = {
		result: 'confirmed',
		prompts: [],
		async authenticateOwner(prompt) {
			confirm.prompts.push(prompt);
			return confirm.result;
		},
		hasScreenLock: async () => confirm.result !== 'no-screen-lock',
	};
	return confirm;
}
