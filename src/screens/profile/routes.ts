import { PlacementScreen } from './PlacementScreen';
import { ProfileEditScreen } from './ProfileEditScreen';

export type ProfileParamList = {
  Placement: undefined;
  ProfileEdit: undefined;
};

export const profileScreens = {
  Placement: () => PlacementScreen,
  ProfileEdit: () => ProfileEditScreen,
};
