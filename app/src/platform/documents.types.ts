/** Named texts of one account, too large for AsyncStorage. A write replaces the whole text. */
export interface Documents {
  /** The keys of the accounts that have any. */
  accounts(): Promise<string[]>
  names(accountKey: string): Promise<string[]>
  read(accountKey: string, name: string): Promise<string | null>
  write(accountKey: string, name: string, text: string): Promise<void>
  remove(accountKey: string, name: string): Promise<void>
}
