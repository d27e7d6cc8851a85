import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { requestPermission } from '@/store/permissions/permissionThunks';
import { HealthInstructionsSheet } from './HealthInstructionsSheet';

interface HealthAccess {
  /** Asks for access the first time. iOS never asks twice, so later calls show instructions. */
  requestAccess(): void;
  /** Render this beside the control that calls `requestAccess`. */
  instructionsSheet: ReactElement | null;
}

export function useHealthAccess(): HealthAccess {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectHealthPermission);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function requestAccess(): void {
    if (permission === 'undetermined') {
      dispatch(requestPermission('healthStore'));
    } else {
      setIsSheetOpen(true);
    }
  }

  return {
    requestAccess,
    instructionsSheet: isSheetOpen ? (
      <HealthInstructionsSheet onDismiss={() => setIsSheetOpen(false)} />
    ) : null,
  };
}
