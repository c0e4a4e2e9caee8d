export type PictureParams = {
  BellyPhoto: undefined;
  BellyComparison: undefined;
  ShareWeek: { week?: number } | undefined;
  ShareComparison: { leftPhotoId: string; rightPhotoId: string };
  ShareBirth: undefined;
};
