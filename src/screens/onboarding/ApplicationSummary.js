import {
  DOCUMENT_TYPES_BY_STEP,
  getAccountHolderName,
  ONBOARDING_STEPS,
} from '@dawnstall/domain/onboarding';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { CardBody, RowCard } from '../../components/Card';
import { ImageGallery } from '../../components/images/ImageGallery';
import { Column } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { formatPhone } from '../../utils/formatNames';
import { findDocumentImage, groupDigits } from './applicationValues';
import { StepRow } from './StepRow';

const maskNumber = number => `•••• ${number.slice(-4)}`;

/** Returns each step's texts by the key of their label. */
function formatAnswers(answers, isMasked) {
  const { license, representative, settlement } = answers;
  const { residentId } = representative;
  const { accountType, accountNumber, bankName, branchName } = settlement;
  return {
    license: {
      licenseName: license.name,
      creditCode: license.creditCode,
      address: license.address,
    },
    representative: {
      representativeName: representative.name,
      residentId: isMasked ? maskNumber(residentId) : residentId,
      phone: formatPhone(representative.phone),
    },
    settlement: {
      holderName: getAccountHolderName(answers),
      [`${accountType}Number`]: (isMasked ? maskNumber : groupDigits)(
        accountNumber,
      ),
      bankName,
      branchName,
    },
    store: {},
  };
}

/** A complete application. Without `onEdit` it is read-only and masks the ID and account numbers. */
export function ApplicationSummary({ application, onEdit, isDisabled }) {
  const { t } = useTranslation();
  const textsByStep = formatAnswers(application.answers, !onEdit);
  return ONBOARDING_STEPS.map(step => {
    const images = compact(
      DOCUMENT_TYPES_BY_STEP[step].map(type =>
        findDocumentImage(application, type),
      ),
    );
    return (
      <RowCard key={step}>
        <StepRow step={step}>
          {onEdit && (
            <TextButton
              label={t('onboarding.edit')}
              aria-label={t('onboarding.editStep', {
                title: t(`onboarding.steps.${step}.title`),
              })}
              isDisabled={isDisabled}
              onPress={() => onEdit(step)}
            />
          )}
        </StepRow>
        <CardBody>
          {Object.entries(textsByStep[step]).map(([labelKey, text]) => (
            <Column key={labelKey}>
              <Caption>{t(`onboarding.fields.${labelKey}`)}</Caption>
              <Text variant="name">{text}</Text>
            </Column>
          ))}
          {images.length > 0 && <ImageGallery images={images} />}
        </CardBody>
      </RowCard>
    );
  });
}
