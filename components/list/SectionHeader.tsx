import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TitleRow, type TitleRowProps } from '@/components/TitleRow';
import { spacing } from '@/theme/spacing';

export function SectionHeader(props: TitleRowProps): ReactElement {
  return (
    <View style={styles.header}>
      <TitleRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingHorizontal: 2 },
});
