import type { Stroke } from '../../../shared/domain/sketch';

/** The pen keeps its colour and width while the eraser is selected. */
export interface ToolSettings extends Pick<Stroke, 'color' | 'width'> {
  tool: 'pen' | 'eraser';
}
