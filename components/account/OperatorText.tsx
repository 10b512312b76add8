import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ErrorState, LoadingState } from '@/components/ui/States';
import type { PageName } from '@/contract/schemas/notices';
import { useOperatorPage } from '@/hooks/useNotices';

/** The operator's terms, privacy policy or contact details. */
export function OperatorText({ name }: { name: PageName }): ReactElement {
  const { data, error, refetch } = useOperatorPage(name);
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return <AppText selectable>{data.body}</AppText>;
}
