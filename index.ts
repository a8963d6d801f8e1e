import { createNativeBilling } from '@/lib/billing/nativeBilling';
import { expoPush } from '@/lib/push/expoPush';
import { expoReminders } from '@/lib/reminders/expoReminders';
import { createPhoneServices } from '@/phoneServices';
import { registerApp } from '@/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
}

registerApp({
  ...createPhoneServices(),
  apiUrl,
  push: expoPush,
  reminders: expoReminders,
  createBilling: createNativeBilling,
});
