export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 2000;
export const MAX_CSV_ROWS = 100000;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_RANGE_YEARS = 3;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
