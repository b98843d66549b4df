// npm runs `prepare` after every install in a checkout, as well as when it packs one or installs
// from a git URL. Only packing needs a build, and only then does npm set this variable.
import { installPackages } from './lib/packages.js'
import { main, run } from './lib/shell.js'

if (process.env.npm_package_resolved) {
  main(async () => {
    // The settings of an outer `npm install --global` or `npm pack --dry-run` are inherited.
    await installPackages('--global=false', '--dry-run=false')
    await run([process.execPath, '--import', 'tsx', 'scripts/build.ts'], {
      env: { npm_config_global: 'false' },
    })
  })
}
