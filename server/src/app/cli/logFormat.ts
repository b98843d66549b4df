/**
 * How an error is logged. Libraries hang what they were handling on their errors, such as a row's
 * values or a signed request, so only these fields are kept.
 */
export function describeError(error: NodeJS.ErrnoException) {
  const fieldsOf = (thrown: unknown) => {
    const { name = '', message = String(thrown), code, stack = '' } = Object(thrown) as typeof error
    return { type: name, message, code, stack }
  }
  const cause = (error as Error | undefined)?.cause
  return { ...fieldsOf(error), cause: cause === undefined ? undefined : fieldsOf(cause) }
}
