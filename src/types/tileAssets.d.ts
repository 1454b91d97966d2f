// Metro resolves an asset import to the value that expo-asset's Asset.fromModule accepts.
declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}
