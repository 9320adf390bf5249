import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import type { DraftTarget } from '../domain/draft';
import type { UseCase } from '../ports/useCase';
import { useWrite, type WriteOptions } from '../query';
import { toStoredDraftValues } from './draftValues';
import { useDraftWriter } from './useDraftWriter';

/** A draft is listed under its `title`, or under its `name` for a category. */
export type TitledValues = { title: string } | { name: string };

interface RecordFormOptions<Values, Result> {
  target: DraftTarget;
  /** Validates the values and normalises them for `save`. */
  schema: AnyObjectSchema;
  /** The values of the stored record, or those that a new record starts with. */
  initialValues: Values;
  draftValues: object | null;
  save: UseCase<Values, Result>;
  refreshQueries?: WriteOptions<Values, Result>['refreshQueries'];
  onSaved: (result: Result) => void;
}

export interface RecordForm<Values extends TitledValues> {
  methods: UseFormReturn<Values>;
  hasChanges: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Validates and saves. It does nothing while a save is under way, or after one. */
  submit: () => void;
  /** Removes the draft and lets the form close without a question. */
  discard: () => void;
  getPhase: () => FormPhase;
}

type FormPhase = 'editing' | 'saving' | 'closed';

function getTitle(values: TitledValues): string {
  return 'title' in values ? values.title : values.name;
}

/** The one form hook: validation, a single save, and the draft. */
export function useRecordForm<Values extends TitledValues, Result>({
  target,
  schema,
  initialValues,
  draftValues,
  save,
  refreshQueries,
  onSaved,
}: RecordFormOptions<Values, Result>): RecordForm<Values> {
  const methods = useForm<Values>({
    defaultValues: {
      ...initialValues,
      ...draftValues,
    } as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });
  const draftWriter = useDraftWriter(target);
  // A ref, because a second tap can arrive before the next render.
  const phaseRef = useRef<FormPhase>('editing');
  const { subscribe } = methods;

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true, dirtyFields: true },
        callback: ({ values, isDirty, dirtyFields = {} }) => {
          draftWriter.schedule(
            isDirty
              ? {
                  title: getTitle(values),
                  values: toStoredDraftValues(values, dirtyFields),
                }
              : null,
          );
        },
      }),
    [subscribe, draftWriter],
  );

  // The first render needs the draft's values, but they count as changes.
  const markDraftAsChanged = useEffectEvent(() => {
    if (draftValues !== null) {
      methods.resetDefaultValues(initialValues);
    }
  });
  useEffect(() => {
    markDraftAsChanged();
  }, []);

  const write = useWrite<Values, Result>(
    async (context, values) => {
      const result = await save(context, values);
      await context.transaction.drafts.deleteByRecordId(target.recordId);
      return result;
    },
    { isErrorInline: true, refreshQueries },
  );

  function resumeEditing() {
    phaseRef.current = 'editing';
    draftWriter.resume();
  }

  function validateAndSave() {
    const submittedJson = JSON.stringify(methods.getValues());

    function finishSave(result: Result) {
      // Input that arrived during the write would be lost when the form closes.
      if (JSON.stringify(methods.getValues()) !== submittedJson) {
        validateAndSave();
        return;
      }
      phaseRef.current = 'closed';
      onSaved(result);
    }

    void methods.handleSubmit(values => {
      write.mutate(values, { onSuccess: finishSave, onError: resumeEditing });
    }, resumeEditing)();
  }

  return {
    methods,
    hasChanges: methods.formState.isDirty,
    isSaving: write.isPending,
    hasSaveFailed: write.isError,
    submit() {
      if (phaseRef.current === 'editing') {
        phaseRef.current = 'saving';
        draftWriter.pause();
        validateAndSave();
      }
    },
    discard() {
      phaseRef.current = 'closed';
      draftWriter.discard();
    },
    getPhase: () => phaseRef.current,
  };
}
