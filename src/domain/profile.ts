import { addMonths, type DateRange, type LocalDate } from './localDate';

export const DEVICE_TYPES = ['supported_a', 'supported_b', 'supported_c', 'other'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];
type SupportedDeviceType = Exclude<DeviceType, 'other'>;

export const NICKNAME_MAX_LENGTH = 20;
const PLACEMENT_MAX_AGE_MONTHS = 5 * 12;

export interface Profile {
  nickname: string;
  /** `null` until the device has been placed. */
  placementDate: LocalDate | null;
  deviceType: DeviceType;
}

export interface PlacedProfile extends Profile {
  placementDate: LocalDate;
}

/** The profile values to which a prediction and a study participation belong. */
export interface Placement {
  placementDate: LocalDate;
  deviceType: DeviceType;
}

export function isSamePlacement(
  first: Profile | Placement | null,
  second: Profile | Placement,
): boolean {
  return first?.placementDate === second.placementDate && first.deviceType === second.deviceType;
}

export function isPlaced(profile: Profile): profile is PlacedProfile {
  return profile.placementDate !== null;
}

export function isSupportedDevice(deviceType: DeviceType): deviceType is SupportedDeviceType {
  return deviceType !== 'other';
}

/** Returns the placement dates that can be entered on `today`. A stored date may be older. */
export function getPlacementDateLimits(today: LocalDate): DateRange {
  return { startDate: addMonths(today, -PLACEMENT_MAX_AGE_MONTHS), endDate: today };
}
