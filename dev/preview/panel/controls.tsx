import type { ReactElement } from 'react';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  /** Values by label. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find(optionLabel => options[optionLabel] === value)}
        onChange={event => onChange(options[event.target.value])}
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
