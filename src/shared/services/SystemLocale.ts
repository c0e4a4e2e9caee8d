export interface SystemLocale {
  /** The ISO 639 codes of the phone's languages, the preferred one first. */
  getLanguageCodes(): string[];
  /** The ISO 3166-1 code of the phone's region, such as "GB", or null if it has none. */
  getRegionCode(): string | null;
}
