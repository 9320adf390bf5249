export { SketchHistoryButtons } from './components/SketchHistoryButtons';
export { SketchPad } from './components/SketchPad';
export { SketchView } from './components/SketchView';
export {
  useSketchHistory,
  type SketchHistoryController,
} from './hooks/useSketchHistory';
