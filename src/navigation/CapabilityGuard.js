import { useTranslation } from 'react-i18next';
import { Screen, ScreenContent } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { TabHeader } from '../components/layout/TabHeader';
import { NotPermittedState } from '../components/QueryView';
import { useCapability } from '../store/session';

const REPORT = { capability: 'viewFinance', titleKey: 'reports.title' };
/** The routes that have controls outside a `QueryView`, which handles a refused read itself. */
const RESTRICTIONS_BY_ROUTE = {
  AccountForm: { capability: 'viewFinance', titleKey: 'finance.account' },
  BankAccountForm: {
    capability: 'manageBusiness',
    titleKey: 'collections.setup.bank',
  },
  CrateTypeForm: { capability: 'manageRecords', titleKey: 'crates.title' },
  CreditNoteForm: {
    capability: 'manageRecords',
    titleKey: 'creditNotes.title',
  },
  Finance: {
    capability: 'viewFinance',
    titleKey: 'common.tabs.Finance',
    Header: TabHeader,
  },
  ImportForm: { capability: 'manageRecords', titleKey: 'imports.title' },
  MemberForm: { capability: 'manageBusiness', titleKey: 'staff.title' },
  OpeningBalances: {
    capability: 'manageRecords',
    titleKey: 'repayments.openingTitle',
  },
  PriceHistory: REPORT,
  PriceProducts: REPORT,
  Report: REPORT,
  ReportRecords: REPORT,
  Reports: REPORT,
};

function RestrictedScreen({
  capability,
  titleKey,
  Header = StackHeader,
  children,
}) {
  const { t } = useTranslation();
  return useCapability(capability) ? (
    children
  ) : (
    <Screen>
      <Header title={t(titleKey)} />
      <ScreenContent>
        <NotPermittedState />
      </ScreenContent>
    </Screen>
  );
}

/** Replaces a screen whose capability the member lacks, or loses while it is open. */
export function CapabilityGuard({ routeName, children }) {
  const restriction = RESTRICTIONS_BY_ROUTE[routeName];
  return restriction ? (
    <RestrictedScreen {...restriction}>{children}</RestrictedScreen>
  ) : (
    children
  );
}
