import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import {
  goalSchema,
  MAX_DAILY_GOAL_MIN,
  MIN_DAILY_GOAL_MIN,
  type GoalInput,
} from '../../domain/profileForms/goalForm';
import { NumberField } from './NumberField';

const GOAL_PRESETS = [
  { goalMin: 10, description: 'A gentle start' },
  { goalMin: 20, description: 'A good everyday ride' },
  { goalMin: 30, description: 'If you already ride often' },
];

export function GoalFields(): ReactNode {
  const { setValue } = useFormContext<GoalInput>();
  const goal = goalSchema.safeParse(useWatch<GoalInput>()).data;
  return (
    <>
      <ListGroup role="radiogroup">
        {GOAL_PRESETS.map(({ goalMin, description }) => (
          <ChoiceRow
            key={goalMin}
            title={`${goalMin} minutes`}
            subtitle={description}
            isSelected={goal?.dailyGoalMin === goalMin}
            onSelect={() => setValue('dailyGoalMin', String(goalMin), { shouldDirty: true })}
          />
        ))}
      </ListGroup>
      <NumberField
        name="dailyGoalMin"
        label="Minutes a day"
        unit="min"
        hint={`Or type any number from ${MIN_DAILY_GOAL_MIN} to ${MAX_DAILY_GOAL_MIN}.`}
      />
    </>
  );
}
