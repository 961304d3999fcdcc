/** Defined by canvaskit.js. */
declare const CanvasKitInit: () => Promise<unknown>;

/**
 * Browser only: Skia reads `globalThis.CanvasKit` when it is first imported. The files are served
 * from dev/public, because importing `LoadSkiaWeb` would break the phone bundles of this entry.
 */
export async function loadSkia(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Could not load ${script.src}`));
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
