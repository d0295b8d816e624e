import { serializeAmount } from '@dawnstall/domain/money';
import i18next, { t } from 'i18next';
import chineseNumerals from 'nzh/cn';
import { joinCaption } from '../../utils/formatNames';

export function formatIssuerLocation({ market, stallNumber }) {
  return joinCaption(
    market,
    stallNumber && t('statements.stall', { number: stallNumber }),
  );
}

/** Returns the unsigned amount in Chinese financial numerals, or null for 0 or another language. */
export function formatAmountInCapitals(cents) {
  return i18next.language === 'zh-CN' && cents !== 0
    ? chineseNumerals.toMoney(serializeAmount(Math.abs(cents)), {
        forceZheng: true,
      })
    : null;
}
