export const DIARY_STATES = [];
