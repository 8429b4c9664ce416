import { parseProductionSettings } from '@/services/productionSettings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_WEBSITE_URL: 'https://evensides.example/',
};

test('the website URL loses its trailing slash', () => {
  expect(parseProductionSettings(ENVIRONMENT).websiteUrl).toBe('https://evensides.example');
});

test('a missing variable throws an error that names it', () => {
  const environment = { ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_APP_ID: undefined };
  expect(() => parseProductionSettings(environment)).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID');
});
