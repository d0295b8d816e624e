import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryView } from '../../components/QueryView';

export function QueryScreen({ title, query, children }) {
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
