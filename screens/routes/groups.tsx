import { useState, type ReactElement } from 'react';

import { AppButton } from '@/components/app/AppButton';
import { AppHeader, BackButton } from '@/components/app/AppHeader';
import { AppText } from '@/components/app/AppText';
import { BottomPanel } from '@/components/app/BottomPanel';
import { GroupFormSheet } from '@/components/app/groups/GroupFormSheet';
import { GroupRow } from '@/components/app/groups/GroupRow';
import { Screen, ScrollPage } from '@/components/app/Screen';
import { groupMeasurements } from '@/src/domain/measurements/groupMeasurements';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { translate } from '@/src/i18n/translate';
import { selectMeasurements } from '@/src/store/selectors';
import { commonStyles } from '@/src/styles/commonStyles';
import type { Group } from '@/src/types/measurement';

export function GroupsScreen(): ReactElement {
  const sections = groupMeasurements(
    useAppSelector(selectMeasurements),
    useAppSelector((state) => state.groups),
  );
  const [form, setForm] = useState<{ group?: Group } | null>(null);
  const closeForm = (): void => setForm(null);
  return (
    <Screen>
      <AppHeader title={translate('groups.title')} left={<BackButton />} />
      <ScrollPage>
        <AppText tone="muted">{translate('groups.hint')}</AppText>
        {sections.map((section) => (
          <GroupRow
            key={section.group.id}
            section={section}
            onEdit={() => setForm({ group: section.group })}
          />
        ))}
      </ScrollPage>
      <BottomPanel style={commonStyles.page}>
        <AppButton label={translate('groups.create')} icon="add" onPress={() => setForm({})} />
      </BottomPanel>
      {form && <GroupFormSheet group={form.group} onSaved={closeForm} onClose={closeForm} />}
    </Screen>
  );
}
