export interface Region {
  /** The ISO 3166-1 code of the phone's region, such as "GB", or null if it has none. */
  getRegionCode(): string | null;
}
