import type { ReactElement, ReactNode } from 'react';

export function ControlGroup(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

interface SelectControlProps<Value extends string> {
  label: string;
  value: Value;
  values: readonly Value[];
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  value,
  values,
  onChange,
}: SelectControlProps<Value>): ReactElement {
  // A URL parameter can hold a value that is not among the usual ones.
  const options = values.includes(value) ? values : [value, ...values];
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxControlProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxControl({
  label,
  isChecked,
  onChange,
}: CheckboxControlProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
