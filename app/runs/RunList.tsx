import { type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { ListGroupItem } from '@/components/list/ListGroupItem';
import { LoadingState } from '@/components/LoadingState';
import { contentColumnStyle } from '@/components/screen/ScreenContent';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { loadNextRunPage } from '@/store/runs/loadRuns';
import { selectHasMoreRuns } from '@/store/runs/runsSlice';
import { selectRunMonths } from '@/store/runs/selectRunMonths';
import { spacing } from '@/theme/spacing';
import { MonthHeader } from './MonthHeader';
import { NoRuns } from './NoRuns';
import { RunRow } from './RunRow';
import { RunsHeader } from './RunsHeader';

interface RunListProps {
  selectedRunId: string | null;
  onSelectRun(runId: string): void;
}

export function RunList({ selectedRunId, onSelectRun }: RunListProps): ReactElement {
  const dispatch = useAppDispatch();
  const months = useAppSelector(selectRunMonths);
  const hasMoreRuns = useAppSelector(selectHasMoreRuns);
  return (
    <SectionList
      sections={months}
      renderSectionHeader={({ section }) => <MonthHeader month={section} />}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} itemCount={section.data.length}>
          <RunRow run={item} isSelected={item.id === selectedRunId} onSelect={onSelectRun} />
        </ListGroupItem>
      )}
      ListHeaderComponent={RunsHeader}
      ListEmptyComponent={NoRuns}
      ListFooterComponent={hasMoreRuns ? LoadingState : null}
      onEndReached={hasMoreRuns ? () => dispatch(loadNextRunPage()) : undefined}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[contentColumnStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
});
