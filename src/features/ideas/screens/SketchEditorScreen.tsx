import { FormProvider } from 'react-hook-form';
import { DiscardGuard } from '../../../shared/forms';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { QueryFallbackScreen, Screen } from '../../../shared/ui';
import { SketchPad } from '../../sketch';
import { SketchDetailsSheet } from '../components/SketchDetailsSheet';
import { SketchEditorHeader } from '../components/SketchEditorHeader';
import { useIdeaFormSource, type IdeaFormSource } from '../hooks/useIdeaForm';
import { useSketchEditor } from '../hooks/useSketchEditor';

function SketchEditor({ source }: { source: IdeaFormSource }) {
  const { form, history, detailsSheet, errorMessage } = useSketchEditor(source);
  return (
    <FormProvider {...form.methods}>
      <Screen>
        <SketchEditorHeader
          form={form}
          history={history}
          onOpenDetails={detailsSheet.open}
        />
        <SketchPad history={history} errorMessage={errorMessage} />
        <SketchDetailsSheet controller={detailsSheet} />
        <DiscardGuard form={form} />
      </Screen>
    </FormProvider>
  );
}

export function SketchEditorScreen({ route }: RootScreenProps<'SketchEditor'>) {
  const query = useIdeaFormSource(route.params);
  return query.data ? (
    <SketchEditor source={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
