import { type ReactElement, type ReactNode } from 'react';
import { colors } from '@/theme/colors';
import { AppText } from './AppText';
import { SpacedRow } from './SpacedRow';

export interface TitleRowProps {
  title: ReactNode;
  /** Shown opposite the title. A string is drawn as muted text. */
  detail?: ReactNode;
}

export function TitleRow({ title, detail }: TitleRowProps): ReactElement {
  return (
    <SpacedRow>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {typeof detail === 'string' ? (
        <AppText variant="caption" color={colors.textMuted}>
          {detail}
        </AppText>
      ) : (
        detail
      )}
    </SpacedRow>
  );
}
