import {
  feedbackKeySchema,
  feedbackListSchema,
  plantMatchSchema,
  type FeedbackRequest,
} from '@household-care/core/identify';
import { z } from 'zod';
import { path, request, type Connection } from './client';

export const identifyApi = (connection: Connection) => ({
  identify: (images: string[]) =>
    request(connection, { method: 'POST', url: '/identify', data: { images } }, plantMatchSchema),
  sendFeedback: (data: FeedbackRequest) =>
    request(connection, { method: 'POST', url: '/feedback', data }, feedbackKeySchema),
  listFeedback: () => request(connection, { url: '/feedback' }, feedbackListSchema),
  // Only an empty answer counts: a hotspot's sign-in page also says 200.
  deleteFeedback: (cloudRecordId: string) =>
    request(connection, { method: 'DELETE', url: path`/feedback/${cloudRecordId}` }, z.literal('')),
});
