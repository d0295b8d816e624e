import { CreditNoteFormScreen } from './CreditNoteFormScreen';

export const creditNoteScreens = { CreditNoteForm: CreditNoteFormScreen };
