import type { ReactNode } from 'react';
import { useSteady } from './steadiness';
import { useAction } from './useAction';

interface Props {
  run: () => Promise<unknown>;
  /** What is said once it has worked. */
  done: string;
  /** Asked first, for what cannot be undone. */
  question?: string;
  tone?: 'main' | 'danger';
  children: ReactNode;
}

export function ActionButton({ run, done, question, tone, children }: Props): ReactNode {
  const action = useAction(run, done);
  const steady = useSteady();
  const start = (): void => {
    if (steady && (!question || window.confirm(question))) action.mutate();
  };
  return (
    <button
      type="button"
      className={tone}
      disabled={action.isPending}
      aria-disabled={!steady}
      onClick={start}>
      {children}
    </button>
  );
}
