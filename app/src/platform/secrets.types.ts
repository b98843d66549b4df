/** Tokens and PIN hashes. Names hold only letters, digits, `.`, `-` and `_`. */
export interface Secrets {
  read(name: string): Promise<string | null>
  write(name: string, value: string): Promise<void>
  remove(name: string): Promise<void>
}
