// Playwright's global set-up, so that a spec run on its own never meets a stale build.
export { buildAll as default } from '../../scripts/lib/build'
