export function PredictionScreen() {
  return null;
}
