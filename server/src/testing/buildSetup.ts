// Tests that start real processes run the built command, which starts far faster than the source.
export { buildServer as setup } from '../../../scripts/lib/build'
