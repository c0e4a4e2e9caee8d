export const todayRoutes = <></>;
