import Constants from 'expo-constants';

import type { CrashReportInput } from '@/lib/api/generated';

const MAX_ERROR_TYPE_LENGTH = 100;
const MAX_STACK_LENGTH = 8000;

const FRAME_PATTERN = /^\s+at .+(\)|:\d+)$/;
/** On iOS, the bundle's directory contains an ID of the installation. */
const DIRECTORY_PATTERN = /[^\s(]*\//g;

/** The message may quote user content, in lines that look like frames too. */
function extractFrames({ stack = '', message }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME_PATTERN.test(line))
    .map((line) => line.trim().replace(DIRECTORY_PATTERN, ''))
    .join('\n');
}

export function buildCrashReport(error: unknown): CrashReportInput {
  const isError = error instanceof Error;
  return {
    errorType: isError ? error.name.slice(0, MAX_ERROR_TYPE_LENGTH) : typeof error,
    stack: isError ? extractFrames(error).slice(0, MAX_STACK_LENGTH) : '',
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
