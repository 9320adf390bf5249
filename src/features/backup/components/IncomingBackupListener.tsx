import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services';
import { setOpenedFile } from '../hooks/openedFileStore';

/**
 * Opens the Restore screen above the current one for each file that is opened
 * with the app. If Restore is already in front, it switches to the new file.
 */
export function IncomingBackupListener() {
  const { incomingFiles } = useServices();
  const navigation = useRootNavigation();

  useEffect(
    () =>
      incomingFiles.subscribe(file => {
        Keyboard.dismiss();
        setOpenedFile(file);
        navigation.navigate('Restore');
      }),
    [incomingFiles, navigation],
  );

  return null;
}
