import { type ReactElement, type ReactNode } from 'react';
import { colors } from '@/theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';
import { SpacedRow } from './SpacedRow';

interface TitledCardProps {
  title: string;
  /** Muted text opposite the title. */
  detail?: string;
  /** Replaces `detail`. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function TitledCard({ title, detail, accessory, children }: TitledCardProps): ReactElement {
  return (
    <Card>
      <SpacedRow>
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {accessory ??
          (detail !== undefined && (
            <AppText variant="caption" color={colors.textMuted}>
              {detail}
            </AppText>
          ))}
      </SpacedRow>
      {children}
    </Card>
  );
}
