/** A name or address that only exists inside a school, where no certificate can be had for it. */
const ON_PREMISES =
  /^((10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|[^.[]+|.+\.(local|lan))$/

/** The server's origin from an address as people type or paste it; null if it is not one. */
export function serverUrlFrom(typed: string): string | null {
  const address = typed.trim()
  const hasScheme = address.includes('://')
  try {
    const { protocol, host, hostname, origin, username } = new URL(
      hasScheme ? address : `https://${address}`,
    )
    if (!/^https?:$/.test(protocol) || username || /\s/.test(address)) return null
    return !hasScheme && ON_PREMISES.test(hostname) ? `http://${host}` : origin
  } catch {
    return null
  }
}
