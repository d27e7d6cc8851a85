import { withTimeout } from '@/services/withTimeout';
import { type AppThunk } from '@/store/createStore';
import { attemptAction } from '@/store/toast/attemptAction';
import { permissionRead, type PermissionService } from './permissionsSlice';

/** A service that fails counts as denied, so that the screens say it is not working. */
export function refreshPermission(service: PermissionService): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      const permission = await withTimeout(services[service].getPermission());
      dispatch(permissionRead({ service, permission }));
    } catch (error) {
      services.system.logError(error);
      dispatch(permissionRead({ service, permission: 'denied' }));
    }
  };
}

export function requestPermission(service: PermissionService): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      attemptAction((services) => services[service].requestPermission(), 'common.permissionFailed'),
    );
    await dispatch(refreshPermission(service));
  };
}
