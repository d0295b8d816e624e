import { pick } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import LinkIcon from 'lucide-react-native/icons/link';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSettlementQuery } from '../../../api/consignments';
import { Button, TextButton } from '../../../components/Button';
import { Footer, Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QrCode } from '../../../components/QrCode';
import { QueryView } from '../../../components/QueryView';
import {
  ImageFrame,
  ImageHeadline,
  renderImageRow,
} from '../../../components/sharing/ImageFrame';
import { ImageCaption, ImageText } from '../../../components/sharing/ImageText';
import { useShareAction } from '../../../components/sharing/useShareAction';
import { Column, Row } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { useBusiness } from '../../../store/session';
import { colors, radii, spacing } from '../../../theme';
import { joinCaption } from '../../../utils/formatNames';
import { createSettlementDocument } from './createSettlementDocument';
import { formatSettlementTexts } from './formatSettlement';

const QR_CODE_SIZE = 132;

function SettlementImage({ ref, settlement, texts }) {
  const { t } = useTranslation();
  return (
    <ImageFrame
      ref={ref}
      {...pick(texts, ['title', 'issuerName', 'issuerLocation', 'footnote'])}
    >
      <Column gap="md" style={styles.content}>
        <ImageHeadline
          name={texts.consignorName}
          caption={texts.consignment}
          tone={settlement.changes.amountCents < 0 ? 'warning' : 'success'}
          label={texts.amountLabel}
          amount={texts.amount}
          amountInCapitals={texts.amountInCapitals}
        />
        <Column gap="sm">{texts.amountRows.map(renderImageRow)}</Column>
        {texts.lots.map(({ id, name, rows }) => (
          <Column key={id} gap="xs" style={styles.lot}>
            <ImageText weight="bold" color="primary">
              {name}
            </ImageText>
            {rows.map(renderImageRow)}
          </Column>
        ))}
        <Row>
          <QrCode
            value={texts.url}
            size={QR_CODE_SIZE}
            accessibilityLabel={t('consignments.settlement.scanTitle')}
          />
          <Column gap="xs" isFlexible>
            <ImageText weight="bold" color="primary">
              {t('consignments.settlement.scanTitle')}
            </ImageText>
            <ImageCaption>{t('consignments.settlement.scanHint')}</ImageCaption>
          </Column>
        </Row>
      </Column>
    </ImageFrame>
  );
}

function useSettlementShareAction(share) {
  return useShareAction(share, 'settlement');
}

function SharePreview({ settlement }) {
  const { t } = useTranslation();
  const { pdf, screenCapture, sharing } = useServices();
  const business = useBusiness();
  const imageRef = useRef(null);
  const texts = formatSettlementTexts(settlement, business);
  const { title } = texts;
  const linkAction = useSettlementShareAction(() =>
    sharing.shareText({
      title,
      message: [
        joinCaption(texts.issuerName, title, settlement.consigneeNumber),
        `${texts.amountLabel} ${texts.amount}`,
        texts.url,
      ].join('\n'),
    }),
  );
  const pdfAction = useSettlementShareAction(() =>
    pdf.shareDocument(createSettlementDocument(settlement, business)),
  );
  const imageAction = useSettlementShareAction(async () =>
    sharing.shareImage({
      title,
      dataUri: await screenCapture.captureView(imageRef.current),
    }),
  );
  return (
    <>
      <ScrollView>
        <SettlementImage ref={imageRef} settlement={settlement} texts={texts} />
      </ScrollView>
      <Footer>
        <Row gap="lg">
          <TextButton
            label={t('consignments.settlement.shareLink')}
            icon={LinkIcon}
            onPress={linkAction.run}
          />
          <TextButton
            label={t('consignments.settlement.sharePdf')}
            icon={FileText}
            isDisabled={pdfAction.isRunning}
            onPress={pdfAction.run}
          />
          <Column isFlexible>
            <Button
              label={t('statements.sendImage')}
              isBusy={imageAction.isRunning}
              onPress={imageAction.run}
            />
          </Column>
        </Row>
      </Footer>
    </>
  );
}

export function SettlementImageScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('consignments.settlement.shareTitle')} />
      <QueryView query={useSettlementQuery(route.params.settlementId)}>
        {settlement => <SharePreview settlement={settlement} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
  lot: {
    padding: spacing.md,
    backgroundColor: colors.page,
    borderRadius: radii.control,
  },
});
