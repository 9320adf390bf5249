import Flag from 'lucide-react-native/icons/flag';
import type { Milestone } from '../../../shared/domain/entities';
import { Field, SelectInput } from '../../../shared/forms';
import { Icon } from '../../../shared/ui';

interface MilestoneSelectProps {
  label: string;
  noneLabel: string;
  milestones: readonly Milestone[];
  value: string | null;
  onChange: (milestoneId: string | null) => void;
}

export function MilestoneSelect({
  milestones,
  ...selectProps
}: MilestoneSelectProps) {
  return (
    <Field label={selectProps.label}>
      <SelectInput
        {...selectProps}
        options={milestones.map(({ id, title }) => ({
          value: id,
          label: title,
        }))}
        leading={<Icon icon={Flag} size={16} color="textMuted" />}
      />
    </Field>
  );
}
