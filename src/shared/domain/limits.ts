// Text lengths count Unicode code points.
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;
export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASK_NOTES_LENGTH = 5000;
export const MAX_BODY_LENGTH = 20_000;
export const MAX_EMAIL_COUNT = 10;

/** The fraction of a limit from which the user sees a counter or a warning. */
export const LIMIT_WARNING_RATIO = 0.9;
