import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns a mobile number in E.164, or null for any other text. The default country is China. */
export function normalizePhone(text) {
  const phone = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: 'CN',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}
