import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { translateErrors } from '@/components/formErrors';
import type { LocalDate } from '@/domain/localDate';
import { type DeviceType, NICKNAME_MAX_LENGTH, type Profile } from '@/domain/profile';
import { findNicknameError, findPlacementDateError } from '@/domain/profileForm';
import { normalizeSingleLine } from '@/domain/text';
import { useToday } from '@/hooks/useDeviceState';

export interface ProfileFormValues {
  nickname: string;
  /** Ignored while `isNotPlaced` is true, and kept so that unticking restores it. */
  placementDate: LocalDate | null;
  isNotPlaced: boolean;
  deviceType: DeviceType | null;
}

export function getPlacementDate(values: ProfileFormValues): LocalDate | null {
  return values.isNotPlaced ? null : values.placementDate;
}

function toProfile(values: ProfileFormValues): Profile {
  if (values.deviceType === null) {
    throw new Error('deviceType must not be null after validation');
  }
  return {
    nickname: normalizeSingleLine(values.nickname),
    placementDate: getPlacementDate(values),
    deviceType: values.deviceType,
  };
}

interface ProfileFormOptions {
  initialValues: ProfileFormValues;
  /** This date is valid at any age. */
  storedPlacementDate: LocalDate | null;
  onSubmit: (profile: Profile) => void;
}

export function useProfileForm({
  initialValues,
  storedPlacementDate,
  onSubmit,
}: ProfileFormOptions) {
  const { t } = useTranslation();
  const today = useToday();

  function validateValues({ nickname, placementDate, isNotPlaced, deviceType }: ProfileFormValues) {
    const errorKeys = {
      nickname: findNicknameError(nickname),
      placementDate: isNotPlaced
        ? undefined
        : findPlacementDateError(placementDate, storedPlacementDate, today),
      deviceType: deviceType === null ? 'deviceTypeRequired' : undefined,
    } as const;
    return translateErrors(errorKeys, (key) =>
      t(`profile.errors.${key}`, { maxLength: NICKNAME_MAX_LENGTH }),
    );
  }

  return useFormik<ProfileFormValues>({
    initialValues,
    validate: validateValues,
    onSubmit: (values) => onSubmit(toProfile(values)),
  });
}
