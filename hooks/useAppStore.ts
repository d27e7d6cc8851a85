import { useDispatch, useSelector, useStore } from 'react-redux';
import { type AppDispatch, type AppStore, type RootState } from '@/store/createStore';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
