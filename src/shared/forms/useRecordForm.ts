import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { AppState } from 'react-native';
import type { AnyObjectSchema } from 'yup';
import type { DraftTarget } from '../domain/draft';
import type { UseCase } from '../ports/useCase';
import { useUseCaseRunner, useWrite, type WriteOptions } from '../query';
import { createDraftWriter } from './draftWriter';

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
  const runUseCase = useUseCaseRunner();
  const [draftWriter] = useState(() => createDraftWriter(target, runUseCase));
  // A ref, because a second tap can arrive before the next render.
  const phaseRef = useRef<FormPhase>('editing');
  const isRestoredDraft = draftValues !== null;
  const { subscribe } = methods;

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => {
        const titledValues: TitledValues = values;
        const title =
          'title' in titledValues ? titledValues.title : titledValues.name;
        draftWriter.schedule(
          isDirty === true || isRestoredDraft ? { title, values } : null,
        );
      },
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      draftWriter.flush,
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      draftWriter.flush();
    };
  }, [subscribe, draftWriter, isRestoredDraft]);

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

  function saveValues(values: Values) {
    write.mutate(values, {
      onSuccess: result => {
        phaseRef.current = 'closed';
        onSaved(result);
      },
      onError: resumeEditing,
    });
  }

  return {
    methods,
    hasChanges: methods.formState.isDirty || isRestoredDraft,
    isSaving: write.isPending,
    hasSaveFailed: write.isError,
    submit() {
      if (phaseRef.current === 'editing') {
        phaseRef.current = 'saving';
        draftWriter.pause();
        void methods.handleSubmit(saveValues, resumeEditing)();
      }
    },
    discard() {
      phaseRef.current = 'closed';
      draftWriter.discard();
    },
    getPhase: () => phaseRef.current,
  };
}
