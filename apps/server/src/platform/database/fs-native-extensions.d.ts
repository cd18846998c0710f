/** The package is pinned to a release with no types, since 1.6.0 crashes Node 20 as it loads. */
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
