import type { Page } from '@playwright/test';

/** Stands in for the system's notifications, which a headless browser lacks. They collect in `shown`. */
export async function answerNotifications(page: Page, answer: 'granted' | 'denied'): Promise<void> {
  await page.addInitScript(`
    self.shown = [];
    self.Notification = class {
      static permission = '${answer}';
      static requestPermission = async () => '${answer}';
      constructor(title) { this.title = title; shown.push(this); }
    };`);
}

/** A JPEG. A `sideways` one has a camera's tag that says to turn it by a quarter. */
export async function photo(
  page: Page,
  width: number,
  height: number,
  held?: 'sideways',
): Promise<Buffer> {
  const address = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  const jpeg = Buffer.from(address.split(',')[1]!, 'base64');
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return held ? Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]) : jpeg;
}
