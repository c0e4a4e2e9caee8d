/** Routes that need a pregnancy. */
export const backupRoutes = <></>;

/** Routes that stay mounted when the pregnancy is created or deleted. */
export const restoreRoutes = <></>;
