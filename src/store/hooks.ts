import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOffline } from './connectivitySlice';
import { showToast } from './toastSlice';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

export function useShowToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(message => dispatch(showToast(message)), [dispatch]);
}
