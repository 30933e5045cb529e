export function useDeletionDelivery(): void {}
