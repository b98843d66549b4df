// Expo's transform worker, spared two kinds of work that take most of a first build's time.
const { transform: esbuild } = require('esbuild')
const { unstable_transformerPath } = require('expo/metro-config')

const expo = require(unstable_transformerPath)

/** Megabytes of plain JavaScript for browsers, which import nothing. */
const FINISHED_BUNDLE =
  /node_modules[\\/](pdfjs-dist[\\/].*\.mjs|hls\.js[\\/].*\.mjs|mathlive[\\/]mathlive\.min\.js)$/

/** The oldest browsers that Expo compiles for: a phone's web view may be years behind. */
const TARGETS = { web: ['es2021'], webView: ['es2016'] }

async function wrapFinishedBundle(source, { minify, customTransformOptions }) {
  const { code } = await esbuild(source, {
    format: 'cjs',
    target: customTransformOptions?.dom ? TARGETS.webView : TARGETS.web,
    minify,
    banner:
      '__d(function (global, require, importDefault, importAll, module, exports) {"use strict";',
    footer: '});',
  })
  const data = { code, lineCount: code.split('\n').length, map: [], functionMap: null }
  return { dependencies: [], output: [{ type: 'js/module', data }] }
}

/** Babel writes the platform into these, and otherwise treats iOS and Android alike. */
const ASKS_FOR_PLATFORM = /Platform|EXPO_OS/

const isAlikeOnPhones = (source, { platform, dev, type }) =>
  !dev && type === 'module' && platform !== 'web' && !ASKS_FOR_PLATFORM.test(source)

const madeForPhones = new Map()

async function transform(config, projectRoot, filename, data, options) {
  const source = data.toString()
  if (FINISHED_BUNDLE.test(filename)) return wrapFinishedBundle(source, options)

  const make = () => expo.transform(config, projectRoot, filename, data, options)
  if (!isAlikeOnPhones(source, options)) return make()
  const key = JSON.stringify([filename, source, { ...options, platform: 'either' }])
  if (!madeForPhones.has(key)) madeForPhones.set(key, make())
  // Expo changes what it is given.
  return structuredClone(await madeForPhones.get(key))
}

module.exports = { ...expo, transform }
