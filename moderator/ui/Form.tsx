import { createContext, type ReactNode, use, useEffect, useId, useRef } from 'react';
import { visibleLength } from '@/contract/text';
import type { Failure } from '../lib/api';
import { errorWords } from '../lib/error-words';
import { useSteady } from './steadiness';
import { useAction } from './useAction';

const FailureContext = createContext<Failure | null>(null);

interface FormProps {
  title: string;
  submit: string;
  run: () => Promise<unknown>;
  done: string;
  /** Buttons beside the one that submits. */
  buttons?: ReactNode;
  children: ReactNode;
}

/** The server checks the fields, and its refusal appears beside the one that it names. */
export function Form({ title, submit, run, done, buttons, children }: FormProps): ReactNode {
  const action = useAction(run, done);
  const steady = useSteady();
  return (
    <form
      aria-label={title}
      className="stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        action.mutate();
      }}>
      <h2>{title}</h2>
      <FailureContext value={action.error}>{children}</FailureContext>
      <div className="row">
        <button
          className="main"
          disabled={action.isPending}
          aria-disabled={!steady}
          // Enter in a field also clicks it, with a count of 0, and cannot have missed its aim.
          onClick={(click) => !steady && click.detail > 0 && click.preventDefault()}>
          {submit}
        </button>
        {buttons}
      </div>
    </form>
  );
}

interface FieldProps {
  /** As the server names it. */
  name: string;
  label: string;
  value: string;
  onChange: (value: string) => void;
  type?: 'text' | 'password' | 'datetime-local';
  /** Makes it a text area. */
  rows?: number;
  most?: number;
  placeholder?: string;
  autoComplete?: string;
}

export function Field({ label, onChange, type, rows, most, ...given }: FieldProps): ReactNode {
  const id = useId();
  const ref = useRef<HTMLInputElement & HTMLTextAreaElement>(null);
  const failure = use(FailureContext);
  const fault = failure?.field === given.name ? failure : null;
  useEffect(() => {
    if (fault) ref.current?.focus();
  }, [fault]);

  const length = visibleLength(given.value);
  const control = {
    ...{ id, ref, autoComplete: 'off', ...given },
    'aria-invalid': fault !== null,
    'aria-describedby': fault ? `${id}-fault` : undefined,
    onChange: ({ target }: { target: { value: string } }) => onChange(target.value),
  };
  return (
    <div className="field">
      <div className="row spread">
        <label htmlFor={id}>{label}</label>
        {most !== undefined && (
          <small className={length > most ? 'fault' : undefined}>{`${length}/${most}자`}</small>
        )}
      </div>
      {rows ? <textarea rows={rows} {...control} /> : <input type={type} {...control} />}
      {fault && (
        <p id={`${id}-fault`} role="alert" className="fault">
          {errorWords(fault)}
        </p>
      )}
    </div>
  );
}
