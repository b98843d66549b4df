import type { ClassImport, ExportQuery, ImportQuery, TestImport } from '@hybrid-school/core'
import type { ApiClient } from './client'
import { TRANSFER_TIMEOUT_MS } from './roster'

export interface SentFile {
  filename: string
  bytes: Uint8Array
}

const AS_FILE = {
  headers: { 'Content-Type': 'application/octet-stream' },
  timeout: TRANSFER_TIMEOUT_MS,
}

export const importTests = (
  api: ApiClient,
  { filename, bytes }: SentFile,
  options: Partial<ImportQuery>,
) => api.post<TestImport>('/tests/import', bytes, { ...AS_FILE, params: { filename, ...options } })

export const importClass = (api: ApiClient, { filename, bytes }: SentFile) =>
  api.post<ClassImport>('/classes/import', bytes, { ...AS_FILE, params: { filename } })

const EXPORTS = {
  moodle: { extension: 'xml', contentType: 'application/xml' },
  pdf: { extension: 'pdf', contentType: 'application/pdf' },
}

export async function exportTest(
  api: ApiClient,
  { id, title }: { id: string; title: string },
  query: ExportQuery,
) {
  const bytes = await api.getBytes(`/tests/${id}/export`, query, { timeout: TRANSFER_TIMEOUT_MS })
  const { extension, contentType } = EXPORTS[query.format]
  return {
    bytes,
    contentType,
    filename: `${title.replace(/[/\\:*?"<>|]/g, '-').slice(0, 80)}.${extension}`,
  }
}
