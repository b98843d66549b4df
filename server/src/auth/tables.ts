export interface AuthTables {
  tokens: { hash: string; email: string; expiresAt: number }
}
