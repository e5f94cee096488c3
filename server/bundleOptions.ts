import type { BuildOptions } from 'esbuild'

import { resolveServerPath } from './lib/paths'
import packageJson from './package.json'

// The contract is TypeScript source, so it is bundled. Other dependencies load from node_modules.
export const BUNDLE_OPTIONS: BuildOptions = {
  absWorkingDir: resolveServerPath(''),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@oriel/contract')
}
