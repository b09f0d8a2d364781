export const findingCount = (checks) => checks.reduce((sum, { count }) => sum + count, 0);
