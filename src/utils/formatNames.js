import { DEFAULT_ACCOUNTS } from '@dawnstall/domain/payments';
import { t } from 'i18next';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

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

export function formatMemberName(member) {
  if (!member) {
    return t('dayClose.noMember');
  }
  if (member.name || member.permission === 'owner') {
    return member.name ?? t('business.permissions.owner');
  }
  return member.phone ? formatPhone(member.phone) : t('dayClose.formerMember');
}

/** Returns the first character of the first two words, for an avatar. */
export function formatInitials(name) {
  return name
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
