import { build } from 'esbuild'

import packageJson from './package.json'

// The contract is TypeScript source, so it is bundled. Other dependencies load from node_modules.
await build({
  entryPoints: ['main.ts', 'createManager.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@oriel/contract')
})
