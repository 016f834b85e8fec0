import type { User } from '@rental/domain/accounts';
import { getDateFormat } from '@rental/domain/values';
import createCalendar, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Mail } from '../../infrastructure/mailer.ts';
import type { ViewingRow } from './queries.ts';
import { viewingTexts } from './texts.ts';

export function createCalendarMail(viewing: ViewingRow, { email, language }: User): Mail {
  const texts = viewingTexts[language];
  const subject = texts.getSubject[viewing.status](viewing.listingTitle);
  const location = viewing.videoUrl || viewing.address;
  const start = new Date(viewing.startsAt);
  const timeFormat = getDateFormat(language, { dateStyle: 'full', timeStyle: 'short', timeZone: viewing.timeZone });

  // A meeting request would have to name both parties' email addresses, which the app does not share.
  const calendar = createCalendar({ method: ICalCalendarMethod.PUBLISH });
  calendar.createEvent({
    id: viewing.id,
    sequence: viewing.revision,
    status: viewing.status === 'booked' ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    start,
    end: new Date(viewing.endsAt),
    summary: subject,
    location,
  });
  return {
    to: email,
    subject,
    text: [`${timeFormat.format(start)} (${viewing.timeZone})`, location, texts.calendarHint].join('\n\n'),
    attachments: [{ filename: 'viewing.ics', content: calendar.toString() }],
  };
}
