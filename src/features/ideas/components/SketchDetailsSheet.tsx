import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../shared/forms';
import { Button, Sheet, type SheetController } from '../../../shared/ui';
import { CategoryField } from '../../categories';

/** Its fields belong to the editor's form, so closing the sheet loses nothing. */
export function SketchDetailsSheet({
  controller,
}: {
  controller: SheetController;
}) {
  const { t } = useTranslation();
  return (
    <Sheet controller={controller} title={t('sketch.details')}>
      <CategoryField />
      <EmailField />
      <Button
        label={t('common.done')}
        onPress={() => {
          controller.close();
        }}
      />
    </Sheet>
  );
}
