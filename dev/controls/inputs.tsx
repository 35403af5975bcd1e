import type { ReactElement } from 'react';

type SelectProps<Option> = {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
};

export function Select<Option extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Option>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(options[target.selectedIndex])}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}
