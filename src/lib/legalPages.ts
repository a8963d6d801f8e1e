import { openBrowserAsync } from 'expo-web-browser';

export async function openLegalPage(apiUrl: string, page: 'terms' | 'privacy'): Promise<void> {
  await openBrowserAsync(`${apiUrl}/${page}`);
}
