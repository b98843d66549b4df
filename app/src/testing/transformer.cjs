const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const babelJest = require('babel-jest')

/** The one thing that Expo's preset compiles differently for iOS and Android, outside a release. */
const PLATFORM = 'EXPO_OS'

/**
 * Babel, but a file that compiles the same for both phones is compiled once. Jest's own cache is
 * kept for each preset apart, and filling it takes minutes.
 */
exports.createTransformer = ({ caller }) => {
  const babel = babelJest.createTransformer({ caller })
  const forBoth = babelJest.createTransformer({ caller: { ...caller, platform: 'ios' } })

  function compile(source, path, options) {
    if (source.includes(PLATFORM)) return babel.process(source, path, options)
    const folder = join(options.config.cacheDirectory, 'both-phones')
    const file = join(folder, forBoth.getCacheKey(source, path, { ...options, configString: '' }))
    if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'))

    const compiled = forBoth.process(source, path, options)
    // The other preset may be running, and must not read half a file.
    const partial = `${file}.${process.pid}`
    mkdirSync(folder, { recursive: true })
    writeFileSync(partial, JSON.stringify(compiled))
    renameSync(partial, file)
    return compiled
  }

  return { canInstrument: true, getCacheKey: babel.getCacheKey, process: compile }
}
