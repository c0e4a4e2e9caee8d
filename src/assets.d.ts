declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
