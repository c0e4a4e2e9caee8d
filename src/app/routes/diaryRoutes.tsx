export const diaryRoutes = <></>;
