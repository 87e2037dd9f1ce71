export interface LocaleSettings {
  /** A BCP 47 tag such as `en-US`. */
  languageTag: string;
  uses24HourClock: boolean;
  /** The ISO weekday on which a calendar week starts: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

export interface LocaleService {
  getSettings(): LocaleSettings;
}
