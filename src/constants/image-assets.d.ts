/** Metro resolves an image import to a numeric asset id. */
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
