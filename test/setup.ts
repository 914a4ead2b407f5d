// expo-linking reads its scheme from the native manifest, which does not exist under Jest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `ebikeheartrate://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
}));
