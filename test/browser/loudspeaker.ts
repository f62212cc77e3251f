import type { Page } from '@playwright/test';

/** Lists each sound that the browser really begins to play, as "chime at 10:10:00". */
export async function listenTo(page: Page) {
  const heard: string[] = [];
  await page.exposeFunction('onSound', (sound: string) => heard.push(sound));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      const time = new Date().toISOString().slice(11, 19);
      await play.call(this);
      await window.onSound(`${/sounds\/([a-z]+)/.exec(this.src)[1]} at ${time}`);
    };
  });
  return heard;
}
