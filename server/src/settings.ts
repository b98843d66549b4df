export interface Settings {
  dataDir: string
  databaseUrl?: string
}
