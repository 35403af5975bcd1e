import type { GatedAction } from './entitlement';

/** The Map fits its camera to the measurement `fittedId`, if that exists. */
export type TabParameters = {
  Map: { fittedId?: string } | undefined;
  Library: undefined;
  Settings: undefined;
};

export type StackParameters = {
  Tabs: { screen: keyof TabParameters; params?: TabParameters['Map'] } | undefined;
  Measure: { isSaving: boolean };
  Detail: { measurementId: string };
  EditPoints: { measurementId: string };
  EditTools: { measurementId: string };
  Photo: { measurementId: string; photoIndex: number };
  Groups: undefined;
  Paywall: { action: GatedAction | 'upgrade' };
};
