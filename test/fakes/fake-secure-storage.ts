export function createFakeSecureStorage() {
	const secrets = new Map();
	return {
		secrets,
		getSecret: async (name) => secrets.get(name),
		async setSecret(name, value) {
			secrets.set(name, value);
		},
		async deleteSecret(name) {
			secrets.delete(name);
		},
	};
}
