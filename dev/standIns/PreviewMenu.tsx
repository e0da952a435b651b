import type { MenuProps } from '@/services/services';

/** Covers its children with a transparent select element, which opens the browser's own menu. */
export function PreviewMenu({ accessibilityLabel, options, children }: MenuProps) {
  return (
    <div style={{ position: 'relative' }}>
      <div aria-hidden>{children}</div>
      <select
        aria-label={accessibilityLabel}
        value={options.find((option) => option.isSelected)?.label}
        onChange={(event) => options[event.target.selectedIndex]?.onSelect()}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      >
        {options.map(({ label }) => (
          <option key={label}>{label}</option>
        ))}
      </select>
    </div>
  );
}
