import { Chip, ChipGroup } from '../Chip';
import type { IconName } from '../Icon';
import type { FormField } from './formField';

interface Props<Value> {
  field: FormField<Value>;
  options: { value: NoInfer<Value>; label: string; icon?: IconName }[];
}

/** A single choice among a few chips. */
export function ChipsField<Value extends string>({ field, options }: Props<Value>) {
  return (
    <ChipGroup>
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          isSelected={value === field.state.value}
          onPress={() => field.handleChange(value)}
        />
      ))}
    </ChipGroup>
  );
}
