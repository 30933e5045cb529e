import { ProfileEditScreen } from './ProfileEditScreen';

export type ProfileParamList = {
  ProfileEdit: undefined;
};

export const profileScreens = {
  ProfileEdit: () => ProfileEditScreen,
};
