export { GanttScreen } from './screens/GanttScreen';
