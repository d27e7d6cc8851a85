import { type ReactElement, type ReactNode } from 'react';
import { type ViewStyle } from 'react-native';
import { Card } from './Card';
import { TitleRow, type TitleRowProps } from './TitleRow';

interface TitledCardProps extends TitleRowProps {
  style?: ViewStyle;
  children: ReactNode;
}

export function TitledCard({ style, children, ...titleProps }: TitledCardProps): ReactElement {
  return (
    <Card style={style}>
      <TitleRow {...titleProps} />
      {children}
    </Card>
  );
}
