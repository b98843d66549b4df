// Left to itself, libvips ends a thread after 15 idle seconds, and a picture that starts at that very
// moment waits until the next picture comes. A fixed set of threads never ends. It is read when sharp
// is first loaded, and only the main thread can set it, so this module is imported at every start.
export const PICTURE_THREADS = 24
process.env.VIPS_MAX_THREADS = String(PICTURE_THREADS)

/** Loaded on first use, as it is large. */
export async function loadSharp() {
  const { default: sharp } = await import('sharp')
  // With a worker for each core, a few pictures at once could take the whole set and wait for more.
  sharp.concurrency(1)
  return sharp
}
