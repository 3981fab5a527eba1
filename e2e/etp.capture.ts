import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('statewideOfficial', ['/verifications', '/verifications/review', '/verifications/:id']);
defineLongContentCaptures('statewideOfficial', ['/verifications']);
