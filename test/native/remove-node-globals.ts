// Hermes has neither global, and libraries choose their code paths by them.
delete globalThis.Buffer;
delete globalThis.crypto;
