import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Screen';
import { Column, Row } from '../../components/Stack';
import { useServices } from '../../services/ServicesContext';
import { useBusiness } from '../../store/session';
import { createStatementDocument } from './pdf/createStatementDocument';
import { useShareAction } from './useShareAction';

/** The PDF button, beside the main button that `children` is. */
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
        <Button
          label={t('statements.sharePdf')}
          icon={FileText}
          variant="secondary"
          isBusy={action.isRunning}
          onPress={action.run}
          style={styles.button}
        />
        <Column style={styles.button}>{children}</Column>
      </Row>
    </Footer>
  );
}

// Equal widths would wrap the longer label on a small phone.
const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
