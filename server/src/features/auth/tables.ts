export type CodeSource = 'mail' | 'administrator'

/** Sign-in proves an address, which need not belong to any user, so these are keyed by address. */
declare module '../../platform/db/tables' {
  interface Tables {
    /** One that a card gave has `cardHolderId` in place of an address. */
    tokens: { hash: string; email: string | null; cardHolderId: string | null; expiresAt: number }
    signInCards: {
      studentId: string
      networkId: string
      hash: string
      issuedBy: string
      issuedAt: number
    }
    /** Tokens that an administrator's change ended, so that their devices can be told why. */
    endedTokens: { hash: string; userId: string; expiresAt: number }
    /**
     * Access that was taken away, which a restore must not give back. A `card` is marked by its hash.
     * A `deactivated` has a random mark, and is lifted by a `reactivated` that has the same.
     * So is a `lost` by a `regained`, and their mark begins with a grant: see grants.ts.
     * After a restore it can name people whom the database never had.
     */
    revocations: {
      userId: string
      kind: 'card' | 'deactivated' | 'reactivated' | 'lost' | 'regained'
      mark: string
    }
    /** One live code from each source, so that asking for mail cannot cancel an administrator's code. */
    signInCodes: {
      email: string
      source: CodeSource
      hash: string
      wrongTries: number
      expiresAt: number
    }
    /** For `http/countedLimits.ts`. */
    limitCounts: { subject: string; kind: string; count: number; expiresAt: number }
    /** The issuer's name is copied, so that the record outlives their account. */
    issuedCodes: {
      id: string
      networkId: string
      userId: string
      issuedBy: string
      issuedByName: string
      issuedAt: number
    }
  }
}
