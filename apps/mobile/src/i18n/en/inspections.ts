import { MAX_PHOTO_COUNT_PER_PARTY, MAX_ROOM_COUNT } from '@rental/domain/inspections';

export const texts = {
  title: 'Condition reports',
  kinds: { move_in: 'Move-in report', move_out: 'Move-out report' },
  roomCount_one: '{{count}} room',
  roomCount_other: '{{count}} rooms',
  notStarted: 'Not started',
  defaultRooms: {
    hall: 'Hall',
    livingRoom: 'Living room',
    kitchen: 'Kitchen',
    bedroom: 'Bedroom',
    bathroom: 'Bathroom',
  },
  conditions: { good: 'Good', worn: 'Worn', damaged: 'Damaged', unchecked: 'Not checked' },
  start: {
    write: { title: 'You go room by room', subtitle: 'Note the condition and take photos.' },
    remark: {
      title: 'The other party adds remarks',
      subtitle: "Neither of you can change the other's words or photos.",
    },
    confirm: { title: 'You both confirm', subtitle: 'The report is then final, and a PDF goes to both Vaults.' },
    action: 'Start the report',
  },
  stages: {
    writing: {
      label: 'In progress',
      message: 'Check each room, and remove any that the home lacks. Then confirm, and {{name}} is asked to review.',
    },
    reviewing: {
      label: 'In progress',
      message: "{{name}} writes this report and hasn't confirmed this version. You can add remarks and photos.",
    },
    to_confirm: {
      label: 'Ready for you to confirm',
      message: '{{name}} has confirmed. If you change or add anything, they confirm again.',
    },
    waiting: {
      label: 'Waiting for {{name}}',
      message: "You've confirmed. Waiting for {{name}}. After any change, you confirm again.",
    },
    frozen: { label: 'Confirmed by both', message: "Confirmed by both of you. It can't be changed any more." },
    closed: {
      label: 'Not finished',
      message: "{{name}} deleted their account, so this report can't be finished in the app.",
    },
  },
  progress: 'Rooms checked: {{checkedCount}} of {{roomCount}}',
  room: {
    action: 'Describe',
    actionLabel: 'Describe {{room}}',
    add: 'Add a room',
    name: 'Room',
    condition: 'Condition',
    notes: 'Notes',
    notesHint: 'Walls, floor, windows, fittings, meter readings, keys.',
    atMoveInUnconfirmed: 'At move-in, not confirmed by both: {{condition}}',
    atMoveIn: 'At move-in: {{condition}}',
    remove: { title: 'Remove this room?', message: 'Its notes and photos are deleted.', confirmLabel: 'Remove room' },
  },
  remark: {
    action: 'Remark',
    actionLabel: 'Remark on {{room}}',
    field: 'Your remark',
    hint: 'Say what is missing, or what you see differently.',
    from: 'Remark from {{name}}',
  },
  photos: {
    action: 'Add photos',
    add: 'Add photos of {{room}}',
    label: '{{room}}, photo {{position}}',
    remove: { title: 'Remove this photo?', message: 'It is deleted from the report.', confirmLabel: 'Remove photo' },
  },
  confirm: {
    action: 'Confirm report',
    message:
      "You agree that this report, with its remarks and photos, records the home's condition. Once you have both confirmed, it can't be changed.",
    submit: 'I confirm',
  },
  pdf: 'Report PDF',
} as const;

export const errors = {
  CONDITION_REPORT_CHANGED: 'The report has just changed. Close this and read it again before you confirm.',
  CONDITION_REPORT_CLOSED: "This report can't be changed any more.",
  CONDITION_REPORT_INCOMPLETE: 'Every room needs a condition first.',
  ROOM_HAS_REMARKS: "This room has the other person's remark or photos, so it can't be removed.",
  TOO_MANY_REPORT_PHOTOS: `Each of you can add up to ${MAX_PHOTO_COUNT_PER_PARTY} photos to a report.`,
  TOO_MANY_ROOMS: `A report can have up to ${MAX_ROOM_COUNT} rooms.`,
} as const;
