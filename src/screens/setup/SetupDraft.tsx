import {
  createContext,
  use,
  useEffect,
  useReducer,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { z } from 'zod';
import type { LocalDate } from '../../domain/localDate';
import { PROFILE_DEFAULTS, type RiderSettings } from '../../domain/profile';
import { toGoalInput, type GoalInput } from '../../domain/profileForms/goalForm';
import { EMPTY_RIDER_INPUT, type RiderInput } from '../../domain/profileForms/riderForm';
import {
  toZonesInput,
  type ZonesInput,
  type ZonesOutput,
} from '../../domain/profileForms/zonesForm';
import { useSchemaForm, type SchemaForm } from '../profileForms/useSchemaForm';

interface SetupInputs {
  riderInput: RiderInput;
  zonesInput: ZonesInput;
  goalInput: GoalInput;
}

/** Persists when a step's screen unmounts, so that back navigation keeps the input. */
interface SetupDraft extends SetupInputs {
  /** Null until its step is submitted, as is `zones`. */
  rider: RiderSettings | null;
  zones: ZonesOutput | null;
  programStart: LocalDate | null;
}

interface SetupDraftState {
  draft: SetupDraft;
  updateDraft: (changes: Partial<SetupDraft>) => void;
}

const INITIAL_DRAFT: SetupDraft = {
  riderInput: EMPTY_RIDER_INPUT,
  zonesInput: toZonesInput(PROFILE_DEFAULTS),
  goalInput: toGoalInput(PROFILE_DEFAULTS),
  rider: null,
  zones: null,
  programStart: null,
};

const SetupDraftContext = createContext<SetupDraftState | null>(null);

function mergeDraft(draft: SetupDraft, changes: Partial<SetupDraft>): SetupDraft {
  return { ...draft, ...changes };
}

export function SetupDraftProvider({ children }: PropsWithChildren): ReactNode {
  const [draft, updateDraft] = useReducer(mergeDraft, INITIAL_DRAFT);
  return <SetupDraftContext value={{ draft, updateDraft }}>{children}</SetupDraftContext>;
}

export function useSetupDraft(): SetupDraftState {
  const state = use(SetupDraftContext);
  if (!state) throw new Error('useSetupDraft requires a SetupDraftProvider');
  return state;
}

/** A form that starts from the draft's `inputName` and writes every change back to it. */
export function useSetupForm<Name extends keyof SetupInputs, Output>(
  inputName: Name,
  schema: z.ZodType<Output, SetupInputs[Name]>,
): SchemaForm<SetupInputs[Name], Output> {
  const { draft, updateDraft } = useSetupDraft();
  const form = useSchemaForm<SetupInputs[Name], Output>(schema, draft[inputName]);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ [inputName]: values }),
      }),
    [inputName, subscribe, updateDraft],
  );

  return form;
}
