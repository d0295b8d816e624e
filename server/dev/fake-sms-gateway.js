const CONSOLE_ROW_COUNT = 8;

/** An `SmsGateway` that keeps each phone's newest code in memory and passes it to `onCode`. */
export function createFakeSmsGateway(onCode) {
  const codesByPhone = new Map();
  return {
    async sendCode({ phone, code }) {
      codesByPhone.delete(phone);
      codesByPhone.set(phone, code);
      onCode?.({ phone, code });
    },
    findCode: phone => codesByPhone.get(phone),
    /** Returns `[phone, code]` pairs, newest first. */
    listRecentCodes: () =>
      [...codesByPhone].slice(-CONSOLE_ROW_COUNT).reverse(),
  };
}
