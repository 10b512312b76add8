import type { ReactNode } from 'react';

interface ChipsProps<Value extends string> {
  label: string;
  choices: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Chips<Value extends string>(props: ChipsProps<Value>): ReactNode {
  const { label, choices, value, onChange } = props;
  return (
    <div role="group" aria-label={label} className="row">
      {(Object.keys(choices) as Value[]).map((choice) => (
        <button
          key={choice}
          type="button"
          className="chip"
          aria-pressed={choice === value}
          onClick={() => onChange(choice)}>
          {choices[choice]}
        </button>
      ))}
    </div>
  );
}

interface SearchProps {
  label: string;
  onSearch: (text: string) => void;
}

export function Search({ label, onSearch }: SearchProps): ReactNode {
  return (
    <form
      role="search"
      className="search"
      onSubmit={(event) => {
        event.preventDefault();
        onSearch(String(new FormData(event.currentTarget).get('q')));
      }}>
      <input type="search" name="q" aria-label={label} placeholder={label} maxLength={200} />
      <button>검색</button>
    </form>
  );
}
