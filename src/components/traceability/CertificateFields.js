import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { removeLocalImages } from '../../store/localImages';
import { uploadImage } from '../../sync/imageUploads';
import { BarFontScale } from '../fontScale';
import { ImageField } from '../images/ImageField';
import { Column, Row } from '../Stack';
import { Caption } from '../Text';

export const CERTIFICATE_TYPES = ['cert', 'origin'];

export const certificateFieldSchemas = {
  certImages: z.array(z.unknown()),
  originImages: z.array(z.unknown()),
};

export function createCertificateValues({ certUrl, originUrl } = {}) {
  return { certImages: compact([certUrl]), originImages: compact([originUrl]) };
}

/** Uploads each `LocalImage` of the form's values. Any other image is already a URL. */
export async function uploadCertificates(
  { certImages, originImages },
  businessId,
) {
  const [certUrl, originUrl] = await Promise.all(
    [certImages, originImages].map(async ([image]) =>
      image?.id ? (await uploadImage(image.id, businessId)).url : image,
    ),
  );
  return { certUrl, originUrl };
}

export function removeLocalCertificates({ certImages, originImages }) {
  return removeLocalImages(
    [...certImages, ...originImages].flatMap(image => image.id ?? []),
  );
}

/** The form fields `certImages` and `originImages`, side by side. */
export function CertificateFields() {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <BarFontScale>
        <Row style={styles.row}>
          {CERTIFICATE_TYPES.map(type => {
            const label = t(`market.documents.${type}`);
            return (
              <Column key={type} role="group" aria-label={label} isFlexible>
                <ImageField name={`${type}Images`} label={label} maxCount={1} />
              </Column>
            );
          })}
        </Row>
      </BarFontScale>
      <Caption>{t('traceability.certificatesAudience')}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
