import { darkColors, lightColors } from '../../src/theme/colors';
import { logo } from '../../src/theme/logo';

export const colors = {
  ...lightColors,
  accent: logo.sunColor,
  primaryLight: darkColors.primary,
  tissue: '#F4B9C3',
  tissueLight: darkColors.onSpottingContainer,
};
