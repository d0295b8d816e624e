import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { openImageViewer } from '../images/ImageViewer';
import { Photo } from '../images/Photo';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CERTIFICATE_TYPES } from './CertificateFields';

/** Labelled thumbnails of the `certUrl` and `originUrl` of `record`, which open the viewer. */
export function CertificateTiles({ record }) {
  const { t } = useTranslation();
  const types = CERTIFICATE_TYPES.filter(type => record[`${type}Url`]);
  const images = types.map(type => ({
    url: record[`${type}Url`],
    title: t(`market.documents.${type}`),
  }));
  return (
    images.length > 0 && (
      <Row gap="md" style={styles.row}>
        {images.map((image, index) => (
          <Touchable
            key={types[index]}
            aria-label={image.title}
            onPress={() => openImageViewer(images, index)}
            style={styles.tile}
          >
            <View style={styles.photo}>
              <Photo image={image} />
            </View>
            <Text
              variant="chip"
              color="primary"
              align="center"
              style={styles.label}
            >
              {image.title}
            </Text>
          </Touchable>
        ))}
        {images.length === 1 && <Column isFlexible />}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    overflow: 'hidden',
  },
  photo: { aspectRatio: 3 / 2 },
  label: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
