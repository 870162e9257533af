declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}
