import { openTab, pressButton } from './actions.ts';
import type { Phone } from './phone.tsx';

/** Opens the Routes tab and picks a file, which leads to the import screen. */
export async function pickRouteFile(phone: Phone, content: string, fileName = 'route.gpx') {
  phone.native.files.selectFile(fileName, content);
  await openTab('Routes');
  await pressButton('Import GPX');
}
