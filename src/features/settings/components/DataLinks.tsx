import Archive from 'lucide-react-native/icons/archive';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { CardGroup, ListRow } from '../../../shared/ui';
import { useCategories } from '../../categories';

export function DataLinks() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { query } = useCategories();
  return (
    <CardGroup>
      <ListRow
        icon={Tags}
        title={t('categories.title')}
        value={query.data?.length.toString()}
        onPress={() => {
          navigation.navigate('Categories');
        }}
      />
      <ListRow
        icon={Archive}
        title={t('settings.data.backup')}
        onPress={() => {
          navigation.navigate('Backup');
        }}
      />
    </CardGroup>
  );
}
