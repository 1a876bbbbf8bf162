export const en = {
  title: "Scan serial",
  instruction: "Point at the serial or barcode",
  scanAgain: "Scan again",
  camera: {
    close: "Close the camera",
    torchOn: "Turn the torch on",
    torchOff: "Turn the torch off",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
  },
  panel: {
    searching: "Hold the phone steady",
    confirm: "Tap the serial to confirm",
    paused: "Paused to save battery",
    expecting: "Looking for {{serial}}",
    empty: "Looking for a serial",
    noOthers: "Other serials appear here",
    more: "More",
    resume: "Resume",
    type: "Type it instead",
  },
  marks: {
    expected: "Expected",
    known: "On your list",
    lookAlike: "Check",
  },
  lookAlike: {
    title: "Check the serial on the meter",
    characters:
      "The camera can confuse characters that look alike. Compare the marked ones with the meter.",
    hyphens: "Only the hyphens differ. Compare the serial with the meter.",
    asRead: "The camera read",
    expected: "Expected serial",
    known: "Serial on your list",
    suggested: "Probably",
    confirm: "It says {{serial}}",
  },
  manual: {
    title: "Type the serial",
    label: "Serial",
    required: "Type the serial as it is printed on the meter.",
    submit: "Use this serial",
  },
  problems: {
    scan: {
      denied: {
        title: "Camera needed to scan",
        message: "Allow the camera in your phone’s settings, or type the serial below.",
      },
      failed: {
        title: "Scanning is not working",
        message: "Try again, or type the serial below.",
      },
    },
    photo: {
      denied: {
        title: "Camera needed for photos",
        message:
          "Allow the camera in your phone’s settings. You can also close the report without photos.",
      },
      failed: {
        title: "The camera did not start",
        message: "Close other apps that use the camera, then try again.",
      },
    },
  },
  finder: {
    title: "Scan meter",
    subtitle: "Find the job by its serial",
    unknown: {
      title: "No job for this meter",
      message:
        "None of your jobs expects {{serial}}. If the meter was changed, open the job from My Day and scan it there.",
    },
    closed: {
      title: "This meter’s job is already closed",
      message: "{{serial}} already has a report. Your coordinator can reopen the job.",
    },
    retry: "Try another meter",
  },
};
