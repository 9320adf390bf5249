import { useCallback, useState, type PropsWithChildren } from 'react';
import type { IdeaSummary } from '../../../shared/ports/repository';
import { createRequiredContext } from '../../../shared/services/createRequiredContext';
import { useSheet } from '../../../shared/ui';
import { IdeaCategorySheet } from './IdeaCategorySheet';

const [OpenSheetContext, useOpenCategorySheet] =
  createRequiredContext<(idea: IdeaSummary) => void>('CategorySheet');

export { useOpenCategorySheet };

/** Holds the sheet above the list, because a card unmounts when its idea leaves the filter. */
export function CategorySheetProvider({ children }: PropsWithChildren) {
  const sheet = useSheet();
  const [idea, setIdea] = useState<IdeaSummary>();
  const { open } = sheet;

  const openSheet = useCallback(
    (selectedIdea: IdeaSummary) => {
      setIdea(selectedIdea);
      open();
    },
    [open],
  );

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {idea && <IdeaCategorySheet controller={sheet} idea={idea} />}
    </OpenSheetContext>
  );
}
