export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_NUMBER = 1_000_000;
export const MAX_MEMBER_COUNT = 20;
export const MAX_CAPACITY_WH = 100_000;
export const MAX_SUPPLY_ITEM_COUNT = 50_000;
export const MAX_CSV_BYTES = 25_000_000;
export const MAX_BACKUP_BYTES = 100_000_000;
