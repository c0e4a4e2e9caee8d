export type TodayParams = {
  /** Without `week`, the guide opens at the current one. */
  WeekGuide: { week?: number } | undefined;
  MoreActions: undefined;
};
