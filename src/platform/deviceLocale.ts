export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  uses24HourClock: boolean;
}
