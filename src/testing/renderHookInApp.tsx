import { renderInApp } from './render';

/** Mounts a background hook, which returns nothing, under the app's providers. */
export function renderHookInApp(
  useEffects: () => void,
  options?: Parameters<typeof renderInApp>[1],
) {
  function Host() {
    useEffects();
    return null;
  }
  return renderInApp(<Host />, options);
}
