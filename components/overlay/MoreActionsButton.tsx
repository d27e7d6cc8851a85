import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { getText } from '@/i18n';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { ConfirmationDialog, type ConfirmationDialogProps } from './ConfirmationDialog';

interface MoreActionsButtonProps {
  title: string;
  actions: SheetAction[];
  deleteTitle: string;
  deleteDialog: Pick<ConfirmationDialogProps, 'title' | 'message' | 'confirmTitle' | 'onConfirm'>;
}

/** Opens a sheet of `actions`, followed by a deletion that asks for confirmation. */
export function MoreActionsButton({
  title,
  actions,
  deleteTitle,
  deleteDialog,
}: MoreActionsButtonProps): ReactElement {
  const [overlay, setOverlay] = useState<'actions' | 'deletion' | null>(null);
  const deleteAction: SheetAction = {
    icon: 'trash',
    title: deleteTitle,
    isDestructive: true,
    onPress: () => setOverlay('deletion'),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={getText('common.moreActions')}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={title}
          actions={[...actions, deleteAction]}
          onDismiss={() => setOverlay(null)}
        />
      )}
      {overlay === 'deletion' && (
        <ConfirmationDialog
          icon="trash"
          isDestructive
          onDismiss={() => setOverlay(null)}
          {...deleteDialog}
        />
      )}
    </>
  );
}
