export const WEIGHT_STATES = [];
