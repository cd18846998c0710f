export function useStableLifecycle(): void {}
