/** What the phone records about its last steps. It holds no free text. */
export interface Breadcrumb {
  category: 'upload' | 'sync';
  message: 'started' | 'completed' | 'failed';
  data?: { sizeBytes?: number; changeCount?: number; isReset?: boolean; errorCode?: string };
}

/** `true` keeps a primitive value. A nested list applies to an object, or to each item of an array. */
type AllowList = true | { [field: string]: AllowList };

// An exception's message is absent on purpose: databases, mail servers and native modules quote values and URLs in it.
const EVENT_ALLOW_LIST: AllowList = {
  event_id: true,
  timestamp: true,
  level: true,
  platform: true,
  release: true,
  environment: true,
  sdk: { name: true, version: true, settings: { infer_ip: true } },
  tags: { errorCode: true, logMessage: true, os: true },
  debug_meta: { images: { type: true, code_file: true, debug_id: true } },
  exception: {
    values: {
      type: true,
      mechanism: { type: true, handled: true },
      stacktrace: { frames: { filename: true, function: true, lineno: true, colno: true, in_app: true } },
    },
  },
  breadcrumbs: {
    timestamp: true,
    category: true,
    message: true,
    data: { sizeBytes: true, changeCount: true, isReset: true, errorCode: true },
  },
};

interface ReportedException {
  value?: string;
  stacktrace?: { frames?: { filename?: string }[] };
}

interface ReportedEvent {
  tags?: object;
  breadcrumbs?: { category?: string }[];
  exception?: { values?: ReportedException[] };
}

function pickAllowed(value: unknown, allowList: AllowList): unknown {
  if (typeof value !== 'object' || value === null) {
    return allowList === true ? value : undefined;
  }
  if (Array.isArray(value)) {
    return value.map((item) => pickAllowed(item, allowList));
  }
  return Object.fromEntries(
    Object.entries(allowList).map(([field, fieldList]) => [field, pickAllowed(Reflect.get(value, field), fieldList)]),
  );
}

/** Sentry parses the whole stack text, so a line of a message that looks like a frame becomes one. */
function removeMessageFrames(exception: ReportedException): ReportedException {
  const { value = '', stacktrace } = exception;
  const frames = stacktrace?.frames?.filter(({ filename }) => !filename || !value.includes(filename));
  return { ...exception, stacktrace: { frames } };
}

/** The `beforeSend` of the phone and the server. It copies the allowed fields, so a new field stays out by default. */
export function scrubEvent<Event extends ReportedEvent>(event: Event, hint: { originalException?: unknown }): Event {
  const errorCode = /^\w{1,40}$/.exec(Object(hint.originalException).code ?? '')?.[0];
  const filteredEvent = {
    ...event,
    tags: { ...event.tags, errorCode },
    breadcrumbs: event.breadcrumbs?.filter(({ category }) => category === 'upload' || category === 'sync'),
    exception: { values: event.exception?.values?.map(removeMessageFrames) },
  };
  // Every field of a Sentry event is optional, so a subset of an event is an event.
  return pickAllowed(filteredEvent, EVENT_ALLOW_LIST) as Event;
}
