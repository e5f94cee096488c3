// A build step: writes the `.br` and `.gz` files that the server sends instead of the originals.
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

import { WEB_APP_DIRECTORY } from './lib/paths'

const COMPRESSIBLE_FILE = /\.(m?js|css|html|ttf|wasm)$/
// The default, 11, takes more than twice as long for files that are 2% smaller.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path)
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS))
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }))
}

const fileNames = await readdir(WEB_APP_DIRECTORY, { recursive: true })
await Promise.all(
  fileNames
    .filter((name) => COMPRESSIBLE_FILE.test(name))
    .map((name) => compressFile(join(WEB_APP_DIRECTORY, name)))
)
