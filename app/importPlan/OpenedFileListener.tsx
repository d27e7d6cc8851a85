import { useEffect } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { readPlanFile } from '@/store/planFile/planFileThunks';

/** Shows Import Plan for the file that launched the app and for each one opened later. */
export function OpenedFileListener(): null {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { files } = useServices();

  useEffect(
    () =>
      files.subscribeToOpenedFiles(async (file) => {
        const result = await dispatch(readPlanFile(file));
        navigation.navigate('ImportPlan', { fileName: file.name, result });
      }),
    [dispatch, files, navigation],
  );

  return null;
}
