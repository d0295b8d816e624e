import { DEFAULT_ACCOUNTS } from '@dawnstall/domain/payments';
import { t } from 'i18next';
import {
  formatIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';

const NICKNAME_PREFIX = /^[小老阿](?=\S$)/;

export function formatCounterpartyName({ name, isWalkIn }) {
  return isWalkIn ? t('counterparties.walkIn') : name;
}

/** Translates the name that the server gave a default account, until the user renames it. */
export function formatAccountName(name) {
  const method = Object.keys(DEFAULT_ACCOUNTS).find(
    key => DEFAULT_ACCOUNTS[key].name === name,
  );
  return method ? t(`payments.defaultAccounts.${method}`) : name;
}

/** Formats an E.164 number, without the country code for mainland China. */
export function formatPhone(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber.format(
    phoneNumber.country === 'CN' ? 'NATIONAL' : 'INTERNATIONAL',
  );
}

/** Groups the digits of a phone number while it is typed. */
export function formatPhoneInput(text) {
  return formatIncompletePhoneNumber(text.normalize('NFKC'), 'CN');
}

export function formatMemberName(member) {
  if (!member) {
    return t('dayClose.noMember');
  }
  if (member.name || member.permission === 'owner') {
    return member.name ?? t('business.permissions.owner');
  }
  return member.phone ? formatPhone(member.phone) : t('dayClose.formerMember');
}

/** Returns the first character of the first two words, or a nickname's surname, for an avatar. */
export function formatInitials(name) {
  return name
    .replace(NICKNAME_PREFIX, '')
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty parts of a caption with middle dots. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}
