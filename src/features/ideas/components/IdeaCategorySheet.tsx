import type { Idea } from '../../../shared/domain/entities';
import { useWrite } from '../../../shared/query';
import type { SheetController } from '../../../shared/ui';
import { CategoryPickerSheet } from '../../categories';
import { changeIdeaCategory } from '../application/changeIdeaCategory';

interface IdeaCategorySheetProps {
  controller: SheetController;
  idea: Pick<Idea, 'id' | 'title' | 'categoryId'>;
}

/** Changes the category of `idea` without its editor. */
export function IdeaCategorySheet({
  controller,
  idea,
}: IdeaCategorySheetProps) {
  const categoryChange = useWrite(changeIdeaCategory);
  return (
    <CategoryPickerSheet
      controller={controller}
      title={idea.title}
      categoryId={idea.categoryId}
      onChange={categoryId => {
        categoryChange.mutate({ ideaId: idea.id, categoryId });
      }}
    />
  );
}
