export interface StorageTables {
  secrets: { id: string; value: string }
}
