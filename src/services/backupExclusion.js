import { requireOptionalNativeModule } from 'expo';

/**
 * Excludes the photos and the widget data from iCloud backups. The native module exists only on
 * iOS; on Android, `allowBackup: false` in app.json has the same effect.
 */
export async function excludeFilesFromCloudBackup() {
  await requireOptionalNativeModule('BackupExclusion')?.excludeAppDirectories();
}
