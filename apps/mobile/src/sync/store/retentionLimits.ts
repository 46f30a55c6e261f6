/** The number of newest documents in the initial load and in the cache. */
export const RECENT_CALL_LIMIT = 1000;
export const RECENT_ACTION_ITEM_LIMIT = 2000;
export const RECENT_TASK_LIMIT = 500;

/** The documents per request when a whole collection is loaded. */
export const FULL_LOAD_PAGE_SIZE = 2000;
