import { minutesToSeconds } from 'date-fns/minutesToSeconds';

import { sendNotification } from '#server/features/notifications/service.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { createMentionMail, createMessageNotification } from './content.ts';
import { findNotifiableMessage, findUnreadMentionEmail } from './queries.ts';

const MENTION_EMAIL_DELAY_S = minutesToSeconds(10);

export const emailMentionJob: Job<{ messageId: string; userId: string }> = {
  name: 'email_mention',
  async run({ database, mailer }, { messageId, userId }) {
    const message = await findNotifiableMessage(database, messageId);
    if (!message?.mentions.includes(userId) || !message.audienceIds.includes(userId)) {
      return;
    }
    const email = await findUnreadMentionEmail(database, message, userId);
    if (email) {
      await mailer.sendMail(createMentionMail(message, email));
    }
  },
};

/** One job serves every recipient. After an edit, `userIds` limits it to the newly mentioned. */
export const notifyOfMessageJob: Job<{ messageId: string; userIds?: string[] }> = {
  name: 'notify_of_message',
  async run({ database, pushSender }, { messageId, userIds }) {
    const message = await findNotifiableMessage(database, messageId);
    if (!message) {
      return;
    }

    const { mentions, mutedIds } = message;
    const audienceIds = message.audienceIds.filter((id) => !userIds || userIds.includes(id));
    const mentionedIds = audienceIds.filter((id) => mentions.includes(id));
    const unmutedIds = audienceIds.filter((id) => !mentions.includes(id) && !mutedIds.includes(id));
    await Promise.all([
      sendNotification(pushSender, mentionedIds, createMessageNotification(message, 'mention')),
      sendNotification(pushSender, unmutedIds, createMessageNotification(message, 'message')),
    ]);

    for (const userId of mentionedIds) {
      const jobKey = `${emailMentionJob.name}:${messageId}:${userId}`;
      const options = { jobKey, delayS: MENTION_EMAIL_DELAY_S };
      await enqueueJob(database, emailMentionJob, { messageId, userId }, options);
    }
  },
};
