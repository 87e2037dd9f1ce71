export interface LocaleSettings {
  /** A BCP 47 tag such as `en-US`. */
  languageTag: string;
  /** The device's region setting, such as `US`. It can differ from the region of `languageTag`. */
  regionCode: string | null;
  uses24HourClock: boolean;
  /** The ISO weekday on which a calendar week starts: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

export interface LocaleService {
  getSettings(): LocaleSettings;
}
