import type { AreaShape } from './geometry';

export type EditFailureReason =
  'areasDoNotTouch' | 'trimLeavesNothing' | 'areasDoNotOverlap' | 'lineDoesNotCross' | 'invalidResult';

export type EditResult = { ok: true; shapes: AreaShape[] } | { ok: false; reason: EditFailureReason };

export type EditTool = 'copy' | 'move' | 'trim' | 'split' | 'merge';

/** A previewed edit. `sourceIds` starts with the record that the tool was opened from; only Merge has more. */
export type ShapeEdit = { tool: EditTool; sourceIds: string[]; shapes: AreaShape[] };
