export {
  RepositoryContext,
  ServicesContext,
  useRepository,
  useServices,
} from './servicesContext';
export { SettingsProvider } from './SettingsProvider';
export { TodayProvider, useToday } from './TodayProvider';
export { useSetting } from './useSetting';
export { useShare } from './useShare';
