export function useChatLifecycle(): void {}
