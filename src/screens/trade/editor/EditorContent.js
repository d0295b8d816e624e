import { MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenContent } from '../../../components/layout/Screen';
import { memoizeControl } from '../../../components/memoizeControl';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { LineEditor } from './LineEditor';

const RestoredDraftNotice = memoizeControl(function RestoredDraftNoticeContent({
  onReset,
}) {
  const { t } = useTranslation();
  return (
    <Notice
      message={t('sale.draftRestored')}
      action={{ label: t('sale.startOver'), onPress: onReset }}
    />
  );
});

/** Defers the lines, so that a new total is drawn first. It never returns another draft's lines. */
function useDeferredLines({ id, lines }) {
  const deferredId = useDeferredValue(id);
  const deferredLines = useDeferredValue(lines);
  return deferredId === id ? deferredLines : lines;
}

function DraftLines({ editor, children, ...lineProps }) {
  const lines = useDeferredLines(editor.draft);
  return (
    <>
      <LineEditor
        direction={editor.direction}
        draftId={editor.draft.id}
        counterparty={editor.draft.counterparty}
        lines={lines}
        canAddLine={editor.draft.lines.length < MAX_ORDER_LINES}
        updateDraft={editor.updateDraft}
        {...lineProps}
      />
      {lines.length > 0 && children}
    </>
  );
}

/**
 * The scrolling part of an order form. `editor` and `productsQuery` come from `useOrderDraft` and
 * `useEditorProductsQuery`, `children` follow the lines, and `lineProps` go to `LineEditor`.
 */
export function EditorContent({
  editor,
  productsQuery,
  notice,
  children,
  ...lineProps
}) {
  const { t } = useTranslation();
  const { lines } = editor.draft;
  return (
    <ScreenContent>
      <ErrorNotice error={editor.storageError} />
      {notice}
      {editor.wasRestored && lines.length > 0 && (
        <RestoredDraftNotice onReset={editor.resetDraft} />
      )}
      {productsQuery.isPartial && (
        <Notice
          tone="warning"
          message={t('sale.catalogueUnavailable')}
          action={{ label: t('common.retry'), onPress: productsQuery.refetch }}
        />
      )}
      {editor.isLoading || !productsQuery.data ? (
        <Skeleton />
      ) : (
        <DraftLines
          editor={editor}
          products={productsQuery.data}
          {...lineProps}
        >
          {children}
        </DraftLines>
      )}
    </ScreenContent>
  );
}
