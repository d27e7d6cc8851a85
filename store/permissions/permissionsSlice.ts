import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Permission } from '@/services/Permission';

/** The services that need the runner's permission. */
export type PermissionService = 'healthStore' | 'notifier';

/** A permission is null until its service has answered. */
type PermissionsState = Record<PermissionService, Permission | null>;

const initialState: PermissionsState = { healthStore: null, notifier: null };

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionRead(
      state,
      { payload }: PayloadAction<{ service: PermissionService; permission: Permission }>,
    ) {
      state[payload.service] = payload.permission;
    },
  },
  selectors: {
    selectHealthPermission: (state) => state.healthStore,
    selectNotificationPermission: (state) => state.notifier,
  },
});

export const { permissionRead } = permissionsSlice.actions;
export const { selectHealthPermission, selectNotificationPermission } = permissionsSlice.selectors;
