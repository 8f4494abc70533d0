import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { captureScene } from './capture';

const MINUTE_MS = 60_000;

function captureQueueScene(name: string, expectedText: RegExp, prepare: (stub: ApiStub) => void) {
  captureScene(name, {
    role: 'lead',
    prepare,
    async show(page) {
      await page.getByRole('tab', { name: /^Drafts/ }).click();
      await page.getByText(expectedText).waitFor();
    },
  });
}

captureQueueScene('weather-two-sources', /Public alerts checked/, ({ records }) => {
  records.weatherFeeds.push({ source: 'ipaws', ageMs: 1.5 * MINUTE_MS, isStale: false });
});

captureQueueScene('weather-outage', /answered 22 min ago/, ({ records }) => {
  records.weatherFeeds[0] = { source: 'nws', ageMs: 22 * MINUTE_MS, isStale: true };
});

captureQueueScene('weather-never-answered', /no answer yet/, ({ records }) => {
  records.weatherFeeds.push({ source: 'ipaws', ageMs: null, isStale: true });
});

captureQueueScene('weather-site-outside-coverage', /outside the weather service/, ({ records }) => {
  records.uncoveredSiteNames.push('Greater Toronto Area Cold Storage and Cross-Dock Terminal');
});

captureQueueScene('weather-status-unavailable', /Can't check/, stub =>
  stub.failRoute('getWeatherStatus'),
);
