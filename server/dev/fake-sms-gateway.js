/** An `SmsGateway` that keeps each phone's newest code in memory and passes it to `onCode`. */
export function createFakeSmsGateway(onCode) {
  const codesByPhone = new Map();
  return {
    async sendCode({ phone, code }) {
      codesByPhone.set(phone, code);
      onCode?.({ phone, code });
    },
    findCode: phone => codesByPhone.get(phone),
  };
}
