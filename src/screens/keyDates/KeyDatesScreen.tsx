import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { buildKeyDateSections } from '@/src/shared/keyDates/keyDateSections';
import { useKeyDates } from '@/src/shared/keyDates/useKeyDates';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { KeyDateList } from './KeyDateList';

export function KeyDatesScreen({ navigation }: RootScreenProps<'KeyDates'>): ReactElement {
  const { keyDates, incompleteQueries } = useKeyDates();
  const sections = buildKeyDateSections(usePregnancy(), keyDates);

  function openCalendarRow(date: IsoDate): void {
    navigation.popTo('Tabs', { screen: 'Calendar', params: { dateRequest: { id: createUuid(), date } } });
  }

  function openNewDate(): void {
    navigation.navigate('SavedDateEditor', {});
  }

  function renderBody(): ReactElement {
    if (incompleteQueries[0]) return <QueryFallback query={incompleteQueries[0]} />;
    if (sections.length > 0) return <KeyDateList sections={sections} onPressDate={openCalendarRow} />;
    return (
      <StatusView
        illustration={<IconMedallion icon="bookmark-outline" />}
        title={t`No dates yet`}
        message={t`Your appointments and the dates you save will be listed here.`}
      >
        <Button label={t`Save a date`} onPress={openNewDate} />
      </StatusView>
    );
  }

  return (
    <>
      <ScreenHeader
        title={t`Key dates`}
        exit="back"
        actions={<IconButton icon="plus" label={t`Add a date`} onPress={openNewDate} />}
      />
      {renderBody()}
    </>
  );
}
