export type PictureParams = {
  BellyPhoto: undefined;
  BellyComparison: undefined;
  ShareWeek: { week?: number } | undefined;
  ShareBirth: undefined;
};
