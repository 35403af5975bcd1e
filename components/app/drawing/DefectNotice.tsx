import type { ComponentProps, ReactElement } from 'react';

import { translate } from '@/src/i18n/translate';
import type { ShapeDefect } from '@/src/types/geometry';

import { Notice } from '../Notice';

type DefectNoticeProps = { defect: ShapeDefect } & Pick<ComponentProps<typeof Notice>, 'action'>;

export function DefectNotice({ defect: { reason }, action }: DefectNoticeProps): ReactElement {
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title={translate(`failures.${reason}`)}
      body={translate(`drawing.remedies.${reason}`)}
      action={action}
    />
  );
}
