import type { ReactElement } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useLocationAccess } from '@/src/hooks/useLocationAccess';
import { translate } from '@/src/i18n/translate';

import { Notice } from '../Notice';

type LocationAccessNoticeProps = {
  /** For a user who is already drawing by hand: one line, and no invitation to allow location. */
  isBrief?: boolean;
  isWalking?: boolean;
};

/** Why GPS is unavailable and how to restore it; nothing when it is available. */
export function LocationAccessNotice({ isBrief, isWalking }: LocationAccessNoticeProps): ReactElement | null {
  const { location } = useRuntime();
  const { runCommand } = useCommandRunner();
  const access = useLocationAccess();
  const canPrompt = access === 'undetermined';
  if (access === null || access === 'granted' || (isBrief && canPrompt)) return null;

  const problem = isWalking && (access === 'denied' || canPrompt) ? 'revoked' : access;
  const remedy = isWalking && problem === 'servicesOff' ? 'servicesOffDuringWalk' : problem;
  return (
    <Notice
      icon={problem === 'undetermined' ? 'gpsPoint' : 'gpsOff'}
      tone={problem === 'undetermined' ? 'accent' : 'warning'}
      title={translate(`location.titles.${problem}`)}
      body={isBrief ? undefined : translate(`location.remedies.${remedy}`)}
      action={{
        label: translate(canPrompt ? 'location.allow' : 'common.openSettings'),
        onPress: () => runCommand(canPrompt ? location.requestAccess : location.openAccessSettings),
      }}
    />
  );
}
