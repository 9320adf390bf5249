export { SketchHistoryButton } from './components/SketchHistoryButton';
export { SketchPad } from './components/SketchPad';
export { SketchView } from './components/SketchView';
export {
  useSketchHistory,
  type SketchHistoryController,
} from './hooks/useSketchHistory';
