import { create as createAxios } from 'axios';

import type { Plan } from '@/lib/api/generated';

import { API_URL } from './environment';

interface CallCounts {
  modelCallCount: number;
  pushCount: number;
}

const http = createAxios({ baseURL: `${API_URL}/dev` });

export async function getSignInCode(email: string) {
  return (await http.get<{ code: string }>('/sign-in-code', { params: { email } })).data.code;
}

export async function getCallCounts(email: string) {
  return (await http.get<CallCounts>('/call-counts', { params: { email } })).data;
}

export async function closeWeek(email: string) {
  await http.post('/close-week', { email });
}

/** A null `plan` lets the current one lapse. */
export async function setPlan(email: string, plan: Plan | null) {
  await http.put('/entitlement', { email, plan });
}

export async function failModelCalls(email: string, failureCount: number) {
  await http.put('/image-model', { email, failureCount });
}
