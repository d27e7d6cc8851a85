import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { Sheet } from '@/components/overlay/Sheet';
import { formatDate } from '@/core/format/date';
import { formatMeasuredDistance } from '@/core/format/distance';
import { formatDuration, formatMinutesAndSeconds } from '@/core/format/duration';
import { FIVE_K_RUN_RANGE_KM, listFiveKCandidates } from '@/core/pace/fiveKCandidates';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useHealthRuns } from '@/hooks/useHealthRuns';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { requestPermission } from '@/store/permissions/permissionThunks';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';

/** A row that opens the recent runs near 5 km, and reports the scaled time of the chosen one. */
export function HealthRunPicker({
  onSelect,
}: {
  onSelect(fiveKSeconds: number): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  const isGranted = useAppSelector(selectHealthPermission) === 'granted';
  const [isOpen, setIsOpen] = useState(false);
  const { status, runs } = useHealthRuns(FIVE_K_RUN_RANGE_KM.minKm, FIVE_K_RUN_RANGE_KM.maxKm);
  const candidates = listFiveKCandidates(runs, today);
  const statusText = getText(`fiveKTime.health.status.${status}`, { count: candidates.length });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
    if (!isGranted) dispatch(requestPermission('healthStore'));
  }

  function renderCandidates(): ReactElement {
    if (status === 'loading') return <LoadingState />;
    if (candidates.length === 0) {
      const message = getText('fiveKTime.health.emptyMessage');
      return <EmptyState icon="heart" color={colors.health} title={statusText} message={message} />;
    }
    return (
      <ListGroup>
        {candidates.map(({ run, date, fiveKSeconds }) => (
          <ListRow
            key={run.healthId}
            title={formatDate(date, 'weekdayMonthDay')}
            subtitle={getText('fiveKTime.health.run', {
              distance: formatMeasuredDistance(run.distanceM, units),
              duration: formatDuration(run.durationS),
            })}
            trailing={
              <AppText variant="heading" color={colors.accent} isTabular>
                {formatMinutesAndSeconds(fiveKSeconds)}
              </AppText>
            }
            onPress={() => {
              setIsOpen(false);
              onSelect(fiveKSeconds);
            }}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="heart" color={colors.health} />}
        title={getText('fiveKTime.health.title')}
        subtitle={isGranted ? statusText : getText('fiveKTime.health.allow')}
        onPress={openPicker}
      />
      {isOpen && isGranted && (
        <Sheet title={getText('fiveKTime.health.title')} onDismiss={() => setIsOpen(false)}>
          {renderCandidates()}
        </Sheet>
      )}
    </>
  );
}
