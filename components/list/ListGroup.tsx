import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroupItem } from './ListGroupItem';

/** Draws its children as the rows of one card. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
