import type { AppThunk } from '../store/create-store';
import { permissionAnswered } from '../store/notifications-slice';

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(permissionAnswered(await device.notifications.requestPermission()));
  };
}
