interface PanelSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function PanelSwitch({ label, value, onChange }: PanelSwitchProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
