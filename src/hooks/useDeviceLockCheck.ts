export function useDeviceLockCheck(): void {}
