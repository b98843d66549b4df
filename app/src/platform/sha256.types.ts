export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>
