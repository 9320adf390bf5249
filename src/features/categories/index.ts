export { CategoryField } from './components/CategoryField';
export { CategoryPickerSheet } from './components/CategoryPickerSheet';
export { useCategories } from './hooks/useCategories';
export { CategoriesScreen } from './screens/CategoriesScreen';
