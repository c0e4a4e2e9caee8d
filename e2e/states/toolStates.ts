export const TOOL_STATES = [];
