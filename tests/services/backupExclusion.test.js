import { excludeFilesFromCloudBackup } from '../../src/services/backupExclusion';

function installNativeModule() {
  const nativeModule = { excludeAppDirectories: jest.fn().mockResolvedValue() };
  globalThis.expo.modules.BackupExclusion = nativeModule;
  return nativeModule;
}

afterEach(() => {
  delete globalThis.expo.modules.BackupExclusion;
});

test("asks the native module to exclude the app's directories", async () => {
  const { excludeAppDirectories } = installNativeModule();

  await excludeFilesFromCloudBackup();

  expect(excludeAppDirectories).toHaveBeenCalledTimes(1);
});

test('rejects when the exclusion fails', async () => {
  installNativeModule().excludeAppDirectories.mockRejectedValue(new Error('Permission denied'));

  await expect(excludeFilesFromCloudBackup()).rejects.toThrow('Permission denied');
});

test('resolves on a platform without the native module', async () => {
  await expect(excludeFilesFromCloudBackup()).resolves.toBeUndefined();
});
