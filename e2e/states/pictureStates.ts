export const PICTURE_STATES = [];
