import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow, Footer } from '../../components/layout/Screen';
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
      <ButtonRow>
        <Button
          label={t('statements.sharePdf')}
          icon={FileText}
          variant="secondary"
          isBusy={action.isRunning}
          onPress={action.run}
        />
        {children}
      </ButtonRow>
    </Footer>
  );
}
