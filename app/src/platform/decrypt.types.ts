/** Opens AES-256-GCM given as nonce, text and tag. Rejects if the key is wrong or a byte was changed. */
export type Decrypt = (key: Uint8Array, sealed: Uint8Array) => Promise<Uint8Array>
