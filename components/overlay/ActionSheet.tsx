import { type ReactElement } from 'react';
import { type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { colors } from '@/theme/colors';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called before the `onPress` of the chosen action. */
  onDismiss(): void;
}

export function ActionSheet({ title, actions, onDismiss }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ListGroup>
        {actions.map((action, index) => {
          const color = action.isDestructive ? colors.danger : undefined;
          return (
            <ListRow
              key={index}
              leading={<IconTile icon={action.icon} color={color} />}
              title={action.title}
              titleColor={color}
              subtitle={action.subtitle}
              hasChevron={false}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
