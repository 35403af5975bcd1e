import type { GatedAction } from './entitlement';

export type TabParameters = { Map: undefined; Library: undefined; Settings: undefined };

export type StackParameters = {
  Tabs: { screen: keyof TabParameters } | undefined;
  Measure: { isSaving: boolean };
  Detail: { measurementId: string };
  EditPoints: { measurementId: string };
  EditTools: { measurementId: string };
  Photo: { measurementId: string; photoIndex: number };
  Groups: undefined;
  Paywall: { action: GatedAction | 'upgrade' };
};
