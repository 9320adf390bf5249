export { IncomingBackupListener } from './components/IncomingBackupListener';
export { BackupScreen } from './screens/BackupScreen';
export { RestoreScreen } from './screens/RestoreScreen';
