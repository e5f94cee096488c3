/** Metro serves these scripts as assets instead of bundling them (see createMetroConfig.js). */
declare module '*.min.mjs' {
  const assetId: number
  export default assetId
}
