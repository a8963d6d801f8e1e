/** Responses that the server's /dev routes cannot produce. */

import type { Device } from './Device';
import { API_URL } from './environment';

function matchApiPath(pathname: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === pathname;
}

/** Leaves requests unanswered. */
export async function holdRequests({ page }: Device, pathname: string) {
  await page.route(matchApiPath(pathname), () => {});
}

export async function abortRequests(device: Device, pathname: string) {
  device.console.allowNetworkFailure(pathname);
  await device.page.route(matchApiPath(pathname), (route) => route.abort());
}

export async function rejectRequests(
  device: Device,
  pathname: string,
  status: number,
  code: string,
) {
  device.console.allowNetworkFailure(pathname);
  await device.page.route(matchApiPath(pathname), (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

/** Replaces the server's JSON body with the result of `patchBody`. */
export async function patchResponses<Body>(
  { page }: Device,
  pathname: string,
  patchBody: (body: Body) => Body,
) {
  await page.route(matchApiPath(pathname), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: patchBody(await response.json()) });
  });
}
