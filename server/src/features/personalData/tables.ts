declare module '../../platform/db/tables' {
  interface Tables {
    /** After a restore it can name people whom the database never had. */
    erasures: { userId: string; erasedAt: number }
    /** Backups that were made by hand, each of which is told of later erasures. */
    backupFolders: { path: string }
  }
}

// An export makes this a module, which may add to another.
export {}
