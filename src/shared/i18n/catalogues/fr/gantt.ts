export const gantt = {};
