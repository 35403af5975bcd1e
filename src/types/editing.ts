import type { AreaShape } from './geometry';

export type EditFailureReason =
  'areasDoNotTouch' | 'trimLeavesNothing' | 'areasDoNotOverlap' | 'lineDoesNotCross' | 'invalidResult';

export type EditResult = { ok: true; shapes: AreaShape[] } | { ok: false; reason: EditFailureReason };
