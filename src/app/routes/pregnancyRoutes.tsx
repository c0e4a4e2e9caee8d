export const pregnancyRoutes = <></>;
