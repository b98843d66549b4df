declare module '../db/tables' {
  interface Tables {
    secrets: { id: string; value: string }
  }
}

// An export makes this a module, which may add to another.
export {}
