import type { ReactNode } from 'react';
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
  const start = (): void => {
    if (!question || window.confirm(question)) action.mutate();
  };
  return (
    <button type="button" className={tone} disabled={action.isPending} onClick={start}>
      {children}
    </button>
  );
}
