import { PredictionScreen } from './PredictionScreen';

export type PredictionParamList = {
  Prediction: undefined;
};

export const predictionScreens = {
  Prediction: () => PredictionScreen,
};
