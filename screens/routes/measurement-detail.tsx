import { useState, type ReactElement } from 'react';

import { AppHeader, BackButton, HeaderButton } from '@/components/app/AppHeader';
import { Card, CardRow } from '@/components/app/Card';
import { ActionTiles } from '@/components/app/detail/ActionTiles';
import { DetailMap } from '@/components/app/detail/DetailMap';
import { EditDetailsSheet } from '@/components/app/detail/EditDetailsSheet';
import { NotesCard } from '@/components/app/detail/NotesCard';
import { PhotoStrip } from '@/components/app/detail/PhotoStrip';
import { ValuesCard } from '@/components/app/detail/ValuesCard';
import { Screen, ScrollPage } from '@/components/app/Screen';
import { withRouteMeasurement } from '@/components/app/withRouteMeasurement';
import { useFormatter } from '@/src/hooks/useFormatter';
import { describeSource } from '@/src/i18n/describeMeasurements';
import { translate } from '@/src/i18n/translate';
import type { Measurement } from '@/src/types/measurement';
import type { DisplayUnits } from '@/src/types/settings';

function MeasurementDetail({ measurement }: { measurement: Measurement }): ReactElement {
  const [unitOverride, setUnitOverride] = useState<Partial<DisplayUnits>>({});
  const [isEditing, setIsEditing] = useState(false);
  const formatter = useFormatter(unitOverride);
  return (
    <Screen>
      <AppHeader
        title={measurement.name}
        left={<BackButton />}
        right={
          <HeaderButton
            label={translate('detail.editDetails')}
            icon="create-outline"
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <DetailMap measurement={measurement} formatter={formatter} />
      <ScrollPage>
        <ValuesCard
          measurement={measurement}
          unitOverride={unitOverride}
          onUnitOverrideChange={setUnitOverride}
        />
        <ActionTiles measurement={measurement} />
        <NotesCard measurement={measurement} onEdit={() => setIsEditing(true)} />
        <PhotoStrip measurementId={measurement.id} />
        <Card>
          <CardRow label={translate('detail.source')} value={describeSource(measurement)} />
          <CardRow
            label={translate('detail.created')}
            value={formatter.formatDateTime(measurement.createdAt)}
          />
          <CardRow
            label={translate('detail.updated')}
            value={formatter.formatDateTime(measurement.updatedAt)}
          />
        </Card>
      </ScrollPage>
      {isEditing && <EditDetailsSheet measurement={measurement} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

export const MeasurementDetailScreen = withRouteMeasurement(MeasurementDetail);
