import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createStatementExportRequest } from '../../api/exports';
import { Button } from '../../components/Button';
import { ExcelButton } from '../../components/exports/ExportButton';
import { Footer } from '../../components/layout/Screen';
import { useShareAction } from '../../components/sharing/useShareAction';
import { Column, Row } from '../../components/Stack';
import { useServices } from '../../services/ServicesContext';
import { useBusiness } from '../../store/session';
import { createStatementDocument } from './pdf/createStatementDocument';

/** The Excel and PDF buttons, beside the main button that `children` is. */
export function ShareFooter({ request, statement, children }) {
  const { t } = useTranslation();
  const { pdf } = useServices();
  const business = useBusiness();
  const action = useShareAction(async () =>
    pdf.shareDocument(
      await createStatementDocument(business, request, statement),
    ),
  );
  return (
    <Footer>
      <Row>
        <ExcelButton
          request={createStatementExportRequest(request)}
          style={styles.format}
        />
        <Button
          label={t('exports.formats.pdf')}
          aria-label={t('statements.sharePdf')}
          variant="secondary"
          isBusy={action.isRunning}
          onPress={action.run}
          style={styles.format}
        />
        <Column style={styles.button}>{children}</Column>
      </Row>
    </Footer>
  );
}

// Equal widths would wrap the longer label on a small phone.
const styles = StyleSheet.create({
  format: { flexGrow: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
