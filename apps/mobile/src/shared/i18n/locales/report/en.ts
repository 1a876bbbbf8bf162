export const en = {
  title: "Report",
  close: "Close",
  closed: "Report closed",
  closedWithoutPosition: "Report closed with no position",
  scanNext: "Scan next",
  locationDenied: "Location is off. The report will be marked “no position”.",
  outcome: "Outcome",
  instructions: "Instructions",
  mediaCount: "{{used}} of {{maximum}}",
  saveStatus: {
    saving: "Saving",
    saved: "Draft saved",
    failed: "Not saved",
  },
  meters: {
    current: {
      serial: "Serial",
      scan: "Scan",
      readings: "Readings",
      reading: "{{register}} reading",
    },
    removed: {
      serial: "Removed meter",
      scan: "Scan the removed meter",
      readings: "Final readings",
      reading: "{{register}} final reading",
    },
    installed: {
      serial: "Installed meter",
      scan: "Scan the installed meter",
      readings: "First readings",
      reading: "{{register}} first reading",
    },
  },
  serial: {
    placeholder: "Serial number",
    matches: "Matches",
    differs: "Differs",
  },
  otherMeter: {
    open: "This meter belongs to another of your jobs: {{address}}.",
    closed: "This meter belongs to a job that is already closed: {{address}}.",
    switch: "Switch to that job",
  },
  correction: {
    mismatch: "Expected {{serial}}. Check that this is the right meter, and add a note.",
    open: "Correct the site’s serial",
    title: "Correct the site’s serial?",
    message:
      "Do this only if you are sure that this meter serves {{address}}. Later visits will expect the new serial, and the office will see both.",
    current: "On record",
    corrected: "On the meter",
    confirm: "Correct the serial",
    done: "The site’s serial was corrected from {{serial}}. Add a note for the office.",
  },
  readings: {
    last: "Last {{value}}",
    lastOnDate: "Last {{value}} on {{date}}",
    next: "Next",
  },
  register: {
    add: "Add register",
    edit: "Edit register",
    editNamed: "Edit register {{register}}",
    name: "Name",
    nameHint: "As on the meter, such as F1 or 1.8.0",
    unit: "Unit",
    remove: "Remove register",
    removeWithReading: "Remove register and its reading",
  },
  flags: {
    lower_reading: {
      chip: "Lower",
      title: "Lower than the last reading",
      message: "Check the dial again. If it is right, the report is flagged for your coordinator.",
    },
    high_reading: {
      chip: "Very high",
      title: "Much higher than the last reading",
      message:
        "Check for an extra digit or a missing decimal mark. If it is right, the report is flagged for your coordinator.",
    },
    lastReading: "Last reading",
    entered: "You entered",
    correct: "Correct it",
    keep: "Keep {{value}}",
  },
  noAccess: {
    title: "What stopped you?",
  },
  photos: {
    title: "Photos",
    add: "Add photo",
    take: "Take photo",
    view: "View photo {{position}}",
    remove: "Remove photo {{position}}",
    full: "A report holds {{maximum}} photos. Remove one to take another.",
    failed: "The photo was not taken. Try again.",
  },
  attachments: {
    title: "Attachments",
    add: "Attach a file",
    full: "A report holds {{maximum}} files. Remove one to attach another.",
    tooLarge: "That file is larger than {{size}}. Choose a smaller one.",
  },
  removal: {
    photo: {
      title: "Remove this photo?",
      message: "It will be deleted from this phone.",
    },
    file: {
      title: "Remove this attachment?",
      message: "{{name}} will not be sent with the report.",
    },
  },
  notes: {
    title: "Notes",
    placeholder: "What should the office know?",
    accessHint: "Hint for the next visit",
    accessHintPlaceholder: "How to reach the meter",
  },
  issues: {
    serial_required: "Scan or type the serial.",
    reading_required: "Enter at least one reading.",
    reading_invalid: "Enter a number such as 5042 or 5042.5.",
    reading_out_of_range: "Enter a value from 0 to {{maximum, number}}.",
    duplicate_register: "Give each register its own name.",
    note_required: "The serial is not the expected one. Add a note to say why.",
  },
  discard: {
    open: "Discard draft",
    title: "Discard this draft?",
    message: "Its serial, readings, notes, photos and attachments will be deleted from this phone.",
    confirm: "Discard",
  },
  jobChange: {
    removed: {
      title: "This job is no longer on your list",
      message: "If you did the work, close the report. The office will still receive it.",
    },
    closed: {
      title: "Someone else has closed this job",
      message: "You can still close your report. The office will receive both.",
    },
    reopened: {
      title: "This draft is from an earlier visit",
      message:
        "It was started on {{time}}. Closing it files it under that visit and leaves the job open.",
    },
    useForThisVisit: "Use it for this visit",
  },
  alreadyClosed: {
    title: "This job is already closed",
    message: "If it needs another report, ask your coordinator to reopen it.",
  },
};
