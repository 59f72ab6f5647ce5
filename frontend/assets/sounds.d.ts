/** Metro turns an imported sound into the id of a bundled asset. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
