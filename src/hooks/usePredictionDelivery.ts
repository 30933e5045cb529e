export function usePredictionDelivery(): void {}
