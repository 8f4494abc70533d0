import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { captureScene } from './capture';

captureScene('feed-empty', { show: page => page.getByText('No alerts yet').waitFor() });

captureScene('feed-content', {
  role: 'lead',
  prepare(stub) {
    const alert = buildSentAlert();
    stub.records.alerts.set(alert.id, alert);
  },
  show: page => page.getByText('Blizzard Warning').waitFor(),
});
