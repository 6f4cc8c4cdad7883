// Stand-ins for the phone's modules that support uses. Import it before the code under test.

jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  setNotificationChannelAsync: jest.fn(async () => {}),
  scheduleNotificationAsync: jest.fn(async () => {}),
}));
jest.mock('@/services/photos', () => ({
  pickPhoto: jest.fn(async () => ({ uri: 'file:///picked.jpg', width: 4, height: 3 })),
}));
jest.mock('@/services/photoFiles', () => {
  const files = new Map<string, string>();
  return {
    photoFiles: {
      keep: async (id: string, uri: string) => void files.set(id, uri),
      uriOf: async (id: string) => files.get(id),
      formPartOf: async (id: string) => files.get(id),
      remove: async (id: string) => void files.delete(id),
    },
  };
});

export {};
