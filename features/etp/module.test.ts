import { i18n } from '@/i18n';
import { etpModule } from './module';

it.each([
  [undefined, 'Flagged checks'],
  [{ etp: { openReviewCount: 0 } }, 'Nothing to review'],
  [{ etp: { openReviewCount: 4 } }, '4 to review'],
])('describes the review tile for the summary %j as "%s"', (summary, expected) => {
  const tiles = etpModule.getHomeTiles({ t: i18n.t, profile: { permissions: ['etp.review'] }, summary });

  expect(tiles).toMatchObject([{ subtitle: expected }]);
});
