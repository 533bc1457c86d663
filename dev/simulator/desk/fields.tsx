import type { PropsWithChildren } from 'react';

export function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

export function Row({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <div className="sim-row" role="group" aria-label={label}>
      <span>{label}</span>
      {children}
    </div>
  );
}

interface ChoiceProps<T> {
  label: string;
  options: [value: T, label: string][];
  /** Left out for a row of actions. */
  isChosen?(value: T): boolean;
  onChoose(value: T): void;
}

export function Choice<const T>({ label, options, isChosen, onChoose }: ChoiceProps<T>) {
  return (
    <Row label={label}>
      <div className="sim-choice">
        {options.map(([value, text]) => (
          <button key={text} aria-pressed={isChosen?.(value)} onClick={() => onChoose(value)}>
            {text}
          </button>
        ))}
      </div>
    </Row>
  );
}
