import type { ReactElement } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { DraftView } from '@/src/domain/recording/draftView';
import { isBackAtStart } from '@/src/domain/recording/track';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useLocationAccess } from '@/src/hooks/useLocationAccess';
import { useObservable } from '@/src/hooks/useObservable';
import { translate } from '@/src/i18n/translate';

import { Notice } from '../Notice';
import { LocationAccessNotice } from './LocationAccessNotice';

/** The most urgent message of a GPS session. One at a time leaves room for the map. */
export function RecordingNotice({ draft }: { draft: DraftView }): ReactElement | null {
  const access = useLocationAccess();
  const signal = useObservable(useRuntime().location.status, (status) => status.signal);
  const isCompact = useIsCompact();

  if (draft.storageErrorMessage !== null) {
    return (
      <Notice
        icon="alert-circle"
        tone="danger"
        title={translate('recording.storageWarning')}
        body={translate('recording.storageWarningHint', { cause: draft.storageErrorMessage })}
      />
    );
  }
  if (access !== null && access !== 'granted') return <LocationAccessNotice isWalking />;
  if (draft.pauseReason === 'pointLimit') {
    return (
      <Notice
        icon="warning"
        title={translate('recording.pointLimit')}
        body={translate('recording.pointLimitHint')}
      />
    );
  }
  if (draft.status === 'paused') {
    return (
      <Notice
        icon="hand-left-outline"
        tone="accent"
        body={translate(isCompact ? 'recording.pausedHintBrief' : 'recording.pausedHint')}
      />
    );
  }
  if (signal !== 'good') {
    return (
      <Notice
        icon={signal === 'waiting' ? 'time-outline' : 'warning'}
        body={translate(`location.signalHints.${signal}`)}
      />
    );
  }
  if (draft.type !== 'area' || !isBackAtStart(draft.track)) return null;
  return (
    <Notice
      icon="checkmark-circle"
      tone="success"
      title={translate('recording.backAtStart')}
      body={translate('recording.backAtStartHint')}
    />
  );
}
