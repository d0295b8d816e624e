export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const MAX_QTY_MILLI = 9_999_999_999;
/** A rate of 100%. */
export const MAX_BASIS_POINTS = 10_000;
export const MAX_ORDER_LINES = 200;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PAGE_SIZE = 500;
export const AUTH_CODE_LENGTH = 6;
export const AUTH_CODE_RESEND_SECONDS = 60;
