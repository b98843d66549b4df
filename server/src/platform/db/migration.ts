import {
  sql,
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Kysely,
  type RawBuilder,
} from 'kysely'
import type { Database } from './database'

/** The three column types in use. Booleans are 0 or 1, and instants are epoch milliseconds. */
type ColumnType = 'text' | 'integer' | 'real'

const COLUMN_TYPES: Record<Database['engine'], Record<ColumnType, RawBuilder<unknown>>> = {
  sqlite: { text: sql`text`, integer: sql`integer`, real: sql`real` },
  // Byte order, so that both engines sort and page alike.
  postgres: { text: sql`text collate "C"`, integer: sql`bigint`, real: sql`double precision` },
}

interface Column {
  type: ColumnType
  nullable?: boolean
  /** The table whose `id` this column holds. */
  references?: string
  onDelete?: 'cascade' | 'set null'
}

export const text: Column = { type: 'text' }
export const integer: Column = { type: 'integer' }
export const real: Column = { type: 'real' }
export const nullable = (column: Column): Column => ({ ...column, nullable: true })
export const idOf = (references: string, onDelete?: Column['onDelete']): Column => ({
  type: 'text',
  references,
  onDelete,
})

function constrained(definition: ColumnDefinitionBuilder, column: Column) {
  if (!column.nullable) definition = definition.notNull()
  if (column.references) definition = definition.references(`${column.references}.id`)
  return column.onDelete ? definition.onDelete(column.onDelete) : definition
}

/** What a migration may do, in terms that hold on both engines. */
export class SchemaEditor {
  constructor(
    readonly queries: Kysely<unknown>,
    private readonly engine: Database['engine'],
  ) {}

  async table(name: string, columns: Record<string, Column>, primaryKey = ['id']) {
    let table: CreateTableBuilder<string, string> = this.queries.schema.createTable(name)
    for (const [columnName, column] of Object.entries(columns)) {
      table = table.addColumn(columnName, COLUMN_TYPES[this.engine][column.type], (definition) =>
        constrained(definition, column),
      )
    }
    table = table.addPrimaryKeyConstraint(`${name}_key`, primaryKey)
    await (this.engine === 'sqlite' ? table.modifyEnd(sql`strict`) : table).execute()
  }

  /** Rows that are there already get `initial`, which a column that is never null needs. */
  async addColumn(table: string, name: string, column: Column, initial?: string | number) {
    await this.queries.schema
      .alterTable(table)
      .addColumn(name, COLUMN_TYPES[this.engine][column.type], (definition) =>
        constrained(initial === undefined ? definition : definition.defaultTo(initial), column),
      )
      .execute()
  }

  /** For long texts that are searched, which PostgreSQL would unpack at each reading. */
  async leaveUncompressed(table: string, column: string) {
    if (this.engine === 'sqlite') return
    await sql`alter table ${sql.id(table)} alter ${sql.id(column)} set storage external`.execute(
      this.queries,
    )
  }

  async index(table: string, columns: string[], { unique = false } = {}) {
    const name = [table, ...columns].join('_')
    const index = this.queries.schema.createIndex(name).on(table).columns(columns)
    await (unique ? index.unique() : index).execute()
  }
}

export type Migration = (schema: SchemaEditor) => Promise<void>
