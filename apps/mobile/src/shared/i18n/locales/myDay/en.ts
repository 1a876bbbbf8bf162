export const en = {
  progress: "{{closedCount}} of {{totalCount}} closed",
  loadFailed: "Your jobs could not be loaded",
  actions: {
    navigate: "Navigate",
    start: "Start",
    report: "Report",
    viewReport: "View report",
    openDraft: "Open draft",
    meterIsHere: "Meter is here",
    scan: "Scan",
    scanMeter: "Scan meter",
    call: "Call",
    seeWhy: "See why",
    backToMyDay: "Back to My Day",
  },
  shift: {
    title: "On shift",
    sharing: "Sharing your position since {{time}}",
    notSharing: "Your position is not shared",
    locationNeeded: "Allow location to share your position.",
    notification: "Your position is shared with the office until you end your shift.",
  },
  empty: {
    title: "No jobs planned for today",
    message: "New jobs appear here as soon as your coordinator assigns them.",
    offlineMessage: "You are offline. Any new jobs appear here when the signal returns.",
  },
  allClosed: {
    title: "All done for today",
    synced: "The office has all your work.",
    unsynced: "Some of your work is still only on this phone.",
  },
  stop: {
    number: "Stop {{stopNumber}}",
    next: "Next · stop {{stopNumber}}",
    nextOverdue: "Next · from yesterday",
    distance: "{{distance}} away",
    draft: "Draft",
  },
  syncState: {
    synced: "Synced",
    pending: "Waiting to sync",
    failed: "Refused",
  },
  filters: {
    all: "All {{jobCount}}",
    open: "To do {{jobCount}}",
    closed: "Closed {{jobCount}}",
  },
  noFilterMatch: {
    open: "Nothing left to do",
    closed: "No jobs closed yet",
    showAll: "Show all jobs",
  },
  search: {
    title: "Find a job",
    placeholder: "Address, serial or reference",
    noMatchMessage: "Try part of the street name or the last digits of the serial.",
  },
  sections: {
    yesterday: "Left from yesterday · {{jobCount}}",
    unsent: "Other jobs with unsent work · {{jobCount}}",
    tomorrow: "Planned for tomorrow · {{jobCount}}",
  },
  map: {
    title: "Today’s map",
    ownPosition: "Your position",
    showOwnPosition: "Show my position",
    showAllStops: "Show all stops",
    locationNeeded: "Allow location to see your position.",
    sharedPin: "{{jobCount}} jobs at this position",
    unmapped_one: "{{count}} job not on the map",
    unmapped_other: "{{count}} jobs not on the map",
    unmappedMessage: "Navigate by address, then tap “Meter is here”.",
    noPins: {
      title: "No stops on the map yet",
      message: "A job gets its pin when you tap “Meter is here” at the meter.",
    },
    unavailable: {
      title: "The map is not available",
      message:
        "Your company has not set up maps in this app. “Navigate” still takes you to each stop.",
    },
  },
  job: {
    title: "Job",
    stopOfTotal: "stop {{stopNumber}} of {{stopCount}}",
    address: "Address",
    expectedSerial: "Expected serial",
    lastReading: "Last reading",
    lastReadings: "Last readings",
    unknown: "Not on record",
    clientReference: "Client reference",
    instructions: "Instructions",
    contact: "Site contact",
    accessHint: "Hint from the last visit",
    lastVisit: "Last visit",
    lastVisitApproved: "Last visit, approved",
    closedAt: "Closed {{time}}",
    reopenNote: "Reopened by the office",
    draft: "You have an unfinished report.",
    draftOfClosedJob: "This job is closed, but you still have an unfinished report.",
    rejected: "Some of your work on this job was refused.",
    removedTitle: "The office took this job off your day",
    expiredTitle: "This job’s day has passed",
    removedMessage:
      "It stays here until your work is sent. A closed report still reaches the office.",
    missingMessage: "My Day shows what is planned for you now.",
    noMapApp: "No map app was found on this phone.",
    noPhoneApp: "The call could not be started.",
  },
  report: {
    title: "Report",
    removedTitle: "This report is no longer available here",
    readOnly: "This report is closed. If something is wrong, tell your coordinator.",
  },
  meterPosition: {
    saved: "Meter position saved",
    accept: "Use this position",
    confirm: "Save anyway",
    accuracy: "Accurate to {{distance}}",
    unknownAccuracy: "Accuracy unknown",
    locating: {
      title: "Finding your position",
      message: "Stay by the meter. The position is saved as soon as it is accurate to {{limit}}.",
    },
    poor_accuracy: {
      title: "The GPS signal is weak",
      message:
        "This position may be more than {{limit}} from the meter, and later visits will be sent to it.",
    },
    far_from_meter: {
      title: "Move the meter’s position?",
      message:
        "This meter already has an exact position, and you are far from it. Saving replaces it.",
    },
    timeout: {
      title: "No position found",
      message:
        "Nothing was changed. Check that location is on, move closer to the open sky and try again.",
    },
    denied: {
      title: "Location needed",
      message:
        "Allow Meterway to use your location to save where the meter is. You can still close jobs without it.",
    },
    reduced: {
      title: "Precise location needed",
      message:
        "Meterway gets only your approximate location. Turn on precise location to save where the meter is.",
    },
  },
};
