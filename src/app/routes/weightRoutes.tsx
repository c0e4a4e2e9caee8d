export const weightRoutes = <></>;
