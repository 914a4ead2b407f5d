import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

interface ChoiceGroupProps<Value> {
  title: string;
  footnote?: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  choices,
  selectedValue,
  onSelect,
  ...group
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <ListGroup role="radiogroup" {...group}>
      {choices.map(({ value, ...content }) => (
        <ChoiceRow
          key={content.title}
          isSelected={value === selectedValue}
          onSelect={() => onSelect(value)}
          {...content}
        />
      ))}
    </ListGroup>
  );
}
