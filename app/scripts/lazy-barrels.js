const { mkdirSync, readFileSync, writeFileSync } = require('node:fs')
const { dirname, join, relative, resolve, sep } = require('node:path')
const { buildSync } = require('esbuild')

const sourcesOf = (barrel) =>
  [...readFileSync(barrel, 'utf8').matchAll(/ from '(\..*)'/g)].map(([, path]) =>
    resolve(dirname(barrel), path),
  )

/** The names of the values that each of these modules exports. */
function exportsOf(modules) {
  const { metafile } = buildSync({
    entryPoints: Object.fromEntries(modules.entries()),
    ...{ bundle: true, packages: 'external', format: 'esm' },
    ...{ metafile: true, write: false, outdir: 'out' },
  })
  return modules.map((_, index) => metafile.outputs[`out/${index}.js`].exports)
}

/**
 * Metro runs every module behind an `export *` as soon as one name is wanted, which for core means
 * building each schema before the first screen. This writes a twin of each barrel into `folder`,
 * which runs a module when one of its names is first read. Gives each twin's path by its barrel's.
 */
function writeLazyBarrels(barrels, folder) {
  mkdirSync(folder, { recursive: true })
  const twins = barrels.map((barrel, number) => {
    const sources = sourcesOf(barrel)
    const [names, ...namesBySource] = exportsOf([barrel, ...sources])
    const getters = names.map((name) => {
      const source = sources.find((_, index) => namesBySource[index].includes(name))
      if (!source) throw new Error(`${barrel} may only pass names on, and ${name} is its own.`)
      const path = relative(folder, source).replaceAll(sep, '/')
      return `  get ${name}() { return require('${path}').${name} },\n`
    })
    const twin = join(folder, `${number}.js`)
    writeFileSync(twin, `module.exports = {\n${getters.join('')}}\n`)
    return [barrel, twin]
  })
  return new Map(twins)
}

module.exports = { writeLazyBarrels }
