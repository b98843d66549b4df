/** Named texts of one account, too large for AsyncStorage. A write replaces the whole text. */
export interface Documents {
  names(accountKey: string): Promise<string[]>
  read(accountKey: string, name: string): Promise<string | null>
  write(accountKey: string, name: string, text: string): Promise<void>
  remove(accountKey: string, name: string): Promise<void>
}
