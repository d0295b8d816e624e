import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconAvatar } from '../Avatar';
import { RowCard } from '../Card';
import { SectionHeading } from '../lists/ListRow';
import { Column, Row } from '../Stack';
import { Caption, Text } from '../Text';
import { CertificateTiles } from './CertificateTiles';

/** Each of `sources` is `{ origin, certUrl, originUrl }`, with `productNames` on an order. */
export function ProvenanceCard({ sources }) {
  const { t } = useTranslation();
  return (
    sources.length > 0 && (
      <>
        <SectionHeading title={t('traceability.provenance')} />
        <RowCard>
          {sources.map(source => (
            <Column key={JSON.stringify(source)} gap="md" style={styles.source}>
              <Row gap="md">
                <IconAvatar icon={MapPin} tone="success" />
                <Column gap="xxs" isFlexible>
                  <Text variant="name">
                    {source.origin ?? t('traceability.noOrigin')}
                  </Text>
                  <Caption>
                    {source.productNames?.join(t('formats.listSeparator')) ??
                      t('stock.origin')}
                  </Caption>
                </Column>
              </Row>
              <CertificateTiles record={source} />
            </Column>
          ))}
        </RowCard>
      </>
    )
  );
}

const styles = StyleSheet.create({
  source: { padding: spacing.lg },
});
